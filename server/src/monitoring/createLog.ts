import { scrub } from '@qris/core/rules/scrub';
import { multistream, pino, stdTimeFunctions, type DestinationStream, type Level, type Logger } from 'pino';
import { z } from 'zod';
import type { Monitor } from '../ports/Monitor';
import { errorFacts } from './errorFacts';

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
  errorCode: tag,
});

/**
 * Writes JSON lines that hold ids, never people. Whatever is logged as an error also goes to the monitor. That is made
 * from the finished line, so the monitor can learn nothing that the log doesn't say.
 */
export function createLog(level: Level, monitor: Monitor, output: DestinationStream = process.stdout): Logger {
  function report(line: string): void {
    const { msg: message, err: error, ...tags } = failureLineSchema.parse(JSON.parse(line));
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
