import type { FastifyContextConfig } from 'fastify';
import { z } from 'zod';

export const linkParamsSchema = z.object({ token: z.string().regex(/^[\w-]+$/) });

/** The limit is for one route and one network address. Carriers put many payers behind one address. */
export function forPayers(requestsAMinute: number): FastifyContextConfig {
  return { access: 'anyone', rateLimit: { max: requestsAMinute, timeWindow: '1 minute' } };
}
