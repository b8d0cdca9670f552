import { getAccountRoute } from '@qris/core/api/auth';
import { exportTransactionsRoute, type TransactionFilter } from '@qris/core/api/transactions';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { pathOf } from '../../api/request';
import { useAttempt } from '../../api/useAttempt';
import type { Device, Download } from '../../device/Device';
import { useDevice } from '../../device/DeviceContext';
import { useLanguage } from '../../i18n/useLanguage';
import { useSession } from '../../session/useSession';

/** A large export may take any time in all, but not this long between two bytes. */
const STALL_MILLISECONDS = 30_000;

type CsvExport = {
  start: () => Promise<void>;
  cancel: () => void;
  /** Null unless a download is under way. */
  bytesSoFar: number | null;
  failure: string | null;
};

export function useCsvExport(filter: TransactionFilter): CsvExport {
  const { t } = useTranslation();
  const api = useApi();
  const device = useDevice();
  const language = useLanguage();
  const { token } = useSession();
  const { attempt, failure } = useAttempt();
  const [bytesSoFar, setBytesSoFar] = useState<number | null>(null);
  const [wasCutOff, setWasCutOff] = useState(false);
  const cancellation = useRef<AbortController>(null);

  useEffect(() => () => cancellation.current?.abort(), []);

  async function downloadAndShare(): Promise<void> {
    cancellation.current = new AbortController();
    const { signal } = cancellation.current;
    setWasCutOff(false);
    // A download can't tell the server from a Wi-Fi's sign-in page, or read a refusal. An ordinary call can.
    await api.call(getAccountRoute);
    if (signal.aborted) return;

    setBytesSoFar(0);
    const uri = await downloadWhole(device, {
      url: device.serverUrl + pathOf(exportTransactionsRoute.url, { query: { ...filter, language } }),
      headers: { authorization: `Bearer ${token}` },
      fileName: `${t('reports.fileName', { from: filter.from, to: filter.to })}.csv`,
      onProgress: (bytes) => setBytesSoFar((shown) => (shown === null ? null : bytes)),
      signal,
    });
    setBytesSoFar(null);
    if (signal.aborted) return;
    if (uri !== null) return device.shareCsv(uri);
    setWasCutOff(true);
    device.monitor.reportFailedCall(`GET ${exportTransactionsRoute.url}`, "The download didn't finish");
  }

  return {
    start: () => attempt(downloadAndShare),
    cancel: () => cancellation.current?.abort(),
    bytesSoFar,
    failure: wasCutOff ? t('reports.exportCutOff') : failure,
  };
}

/** Null if the download broke, stalled or was cancelled, so that part of a file is never shared. */
async function downloadWhole({ clock, downloadFile }: Device, download: Download): Promise<string | null> {
  const ending = new AbortController();
  const end = (): void => ending.abort();
  let stopStallTimer = clock.after(STALL_MILLISECONDS, end);
  download.signal.addEventListener('abort', end);

  function onProgress(bytesSoFar: number): void {
    stopStallTimer();
    stopStallTimer = clock.after(STALL_MILLISECONDS, end);
    download.onProgress(bytesSoFar);
  }

  const uri = await downloadFile({ ...download, onProgress, signal: ending.signal }).catch(() => null);
  stopStallTimer();
  return uri;
}
