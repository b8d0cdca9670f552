import * as Sentry from '@sentry/react-native';
import type { Monitor } from '../device/Device';
import { scrubEvent } from '../monitoring/scrubEvent';

/** From here on, uncaught errors and native crashes are reported too. With an empty DSN, nothing is sent. */
export function startSentry(dsn: string): Monitor {
  Sentry.init({
    dsn,
    // Breadcrumbs hold addresses and taps, and a native crash would send them without passing `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: scrubEvent,
  });

  return {
    setMerchant: (merchantId) => Sentry.setTag('merchantId', merchantId ?? 'none'),
    reportCrash: (error) => void Sentry.captureException(error),
    reportFailedCall: (call, reason) =>
      void Sentry.captureException(new Error(reason), { tags: { call }, fingerprint: [call, reason] }),
  };
}
