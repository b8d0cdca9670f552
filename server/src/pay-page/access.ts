import type { FastifyContextConfig } from 'fastify';
import { z } from 'zod';

/** A link that is copied from a sentence may bring its punctuation along. */
const TOKEN = /^([\w-]+)[.,;:!?)"']*$/;

export const linkParamsSchema = z.object({
  token: z
    .string()
    .regex(TOKEN)
    .overwrite((text) => text.replace(TOKEN, '$1')),
});

/** The limit is for one route and one network address. Carriers put many payers behind one address. */
export function forPayers(requestsAMinute: number): FastifyContextConfig {
  return { access: 'anyone', rateLimit: { max: requestsAMinute, timeWindow: '1 minute' } };
}
