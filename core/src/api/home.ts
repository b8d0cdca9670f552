import { z } from 'zod';
import { daySchema, idSchema } from './fields';
import type { Route } from './route';
import { transactionSchema } from './transactions';

const homeSchema = z.object({
  /** Absent for a cashier. */
  balance: z.int().optional(),
  /** Income less what was `refunded` on the Jakarta day named, so that a cached copy can't pass for a later day's. */
  today: z.object({ day: daySchema, total: z.int(), refunded: z.int(), count: z.int() }),
  /** The five latest transactions that the caller may see, newest first. */
  latest: z.array(transactionSchema),
  /** The three latest QRIS payments, newest first, to keep in view under the static code. */
  latestPayments: z.array(transactionSchema),
  /** These figures include the sales of the queue `queueId` up to this position, so the phone adds only later ones. */
  queuePosition: z.int(),
});
export type Home = z.infer<typeof homeSchema>;

export const getHomeRoute = {
  method: 'GET',
  url: '/home',
  config: { access: 'member' },
  schema: {
    summary: "The balance, today's income and the latest transactions",
    querystring: z.object({ queueId: idSchema.optional() }),
    response: { 200: homeSchema },
  },
} satisfies Route;
