import { scrub } from '@qris/core/rules/scrub';
import { multistream, pino, stdTimeFunctions, type DestinationStream, type Level, type Logger } from 'pino';
import { z } from 'zod';
import type { Monitor } from '../ports/Monitor';
import { errorFacts } from './errorFacts';

/** An outage repeats each failure every second, which would soon use up the monitor's quota. */
const REPEAT_AFTER_MS = 60_000;

const tag = z.union([z.string(), z.number()]).optional().catch(undefined);

const failureLineSchema = z.object({
  msg: z.string().catch(''),
  err: z.object({ type: z.string(), message: z.string(), stack: z.string() }).optional(),
  merchantId: tag,
  route: tag,
  reqId: tag,
  job: tag,
  table: tag,
  id: tag,
  path: tag,
  code: tag,
  errorCode: tag,
  errorName: tag,
  responseCode: tag,
});

/**
 * Writes JSON lines that hold ids, never people. Whatever is logged as an error also goes to the monitor. That is made
 * from the finished line, so the monitor can learn nothing that the log doesn't say.
 */
export function createLog(level: Level, monitor: Monitor, output: DestinationStream = process.stdout): Logger {
  const reportedLately = new Set<string>();

  function report(line: string): void {
    const { msg: message, err: error, ...tags } = failureLineSchema.parse(JSON.parse(line));
    const kind = JSON.stringify([message, error?.message, tags.route, tags.job, tags.table, tags.path]);
    if (reportedLately.has(kind)) return;

    reportedLately.add(kind);
    setTimeout(() => reportedLately.delete(kind), REPEAT_AFTER_MS).unref();
    monitor.report({ message, error, tags });
  }

  const scrubText = (text: unknown): string => scrub(String(text));
  // Fastify adds `req` and `res` to its own warnings, and a request's URL may be an invoice's link.
  const serializers = {
    err: errorFacts,
    msg: scrubText,
    reason: scrubText,
    req: () => undefined,
    res: () => undefined,
  };
  return pino(
    { level, serializers, timestamp: stdTimeFunctions.isoTime },
    multistream([
      { level, stream: output },
      { level: 'error', stream: { write: report } },
    ]),
  );
}
