import type { TransactionFilter } from '@qris/core/api/transactions';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useCsvExport } from './useCsvExport';

export function ExportButton({ filter }: { filter: TransactionFilter }): ReactElement {
  const { t } = useTranslation();
  const { start, cancel, bytesSoFar, failure } = useCsvExport(filter);
  const label =
    bytesSoFar === null ? t('reports.export') : t('reports.exporting', { kilobytes: Math.ceil(bytesSoFar / 1_000) });

  return (
    <>
      {failure !== null && <Banner tone="failed" message={failure} />}
      {bytesSoFar !== null && <Button variant="plain" label={t('common.cancel')} onPress={cancel} />}
      <Button icon={FileSpreadsheet} label={label} onPress={start} />
    </>
  );
}
