import { defaultStackParser, makeNodeTransport, NodeClient, type Event } from '@sentry/node';
import type { Failure, Monitor } from '../../ports/Monitor';
import type { SentrySettings } from './settings';

const FLUSH_TIMEOUT_MS = 2_000;

/** A bare client: Sentry's integrations would attach requests, URLs and breadcrumbs, which hold personal data. */
export function createSentryMonitor({ SENTRY_DSN, SENTRY_ENVIRONMENT }: SentrySettings): Monitor {
  const client = new NodeClient({
    dsn: SENTRY_DSN,
    environment: SENTRY_ENVIRONMENT,
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
    integrations: [],
  });
  client.init();

  return {
    report: (failure) => void client.captureEvent(eventOf(failure)),
    async flush() {
      await client.flush(FLUSH_TIMEOUT_MS);
    },
  };
}

function eventOf({ message, error, tags }: Failure): Event {
  if (error === undefined) return { level: 'error', message, tags };
  const exception = { type: error.type, value: error.message, stacktrace: { frames: defaultStackParser(error.stack) } };
  return { level: 'error', message, tags, exception: { values: [exception] } };
}
