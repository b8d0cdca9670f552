import { z } from 'zod';
import { idSchema, listOf, timeSchema } from './fields';
import type { Route } from './route';
import { dateRangeSchema, timeCursorSchema, transactionFilterSchema, transactionSchema } from './transactions';

const totalsSchema = z.object({ count: z.int(), gross: z.int(), fee: z.int(), net: z.int() });
export type Totals = z.infer<typeof totalsSchema>;

const reportQuerySchema = transactionFilterSchema.safeExtend({ by: z.enum(['day', 'month']).optional() });
export type ReportQuery = z.infer<typeof reportQuerySchema>;

/** Only successful transactions count. */
const reportSchema = z.object({
  income: totalsSchema,
  incomeByMethod: z.object({ qris: totalsSchema, cash: totalsSchema }),
  /** Refunds and voids belong to the day on which they were made. */
  refunds: totalsSchema,
  incomeAfterRefunds: z.object({ gross: z.int(), net: z.int() }),
  /** Income by day (the default) or month, oldest first. `start` is the first day. An empty one is left out. */
  buckets: z.array(totalsSchema.extend({ start: z.string(), refunded: z.int() })),
  /** `gross` is what left the balance. `fees` are those of withdrawals. */
  moneyOut: z.object({ withdrawals: totalsSchema, fees: totalsSchema, topups: totalsSchema }),
  topupProfit: z.int(),
});
export type Report = z.infer<typeof reportSchema>;

/** `gross` is at the lines' prices, before any discount. */
const bestSellerSchema = z.object({ productId: idSchema, name: z.string(), quantity: z.int(), gross: z.int() });
export type BestSeller = z.infer<typeof bestSellerSchema>;

const statementQuerySchema = dateRangeSchema.safeExtend({ cursor: timeCursorSchema.optional() });
export type StatementQuery = z.infer<typeof statementQuerySchema>;

const movementSchema = z.object({
  id: z.string(),
  /** When the balance changed, which for a late notice is after the payment's own time. */
  createdAt: timeSchema,
  /** Negative when money left. */
  amount: z.int(),
  balanceAfter: z.int(),
  /** True when this gives back the money of a transaction that failed. */
  isReturn: z.boolean(),
  transaction: transactionSchema,
});
export type Movement = z.infer<typeof movementSchema>;

/** The balances and `changes` are the whole range's, on every page. */
const statementSchema = z.object({
  openingBalance: z.int(),
  /** These add up to the difference between the balances. Money out is negative, and `returns` is what failed of it. */
  changes: z.object({
    payments: z.int(),
    returns: z.int(),
    withdrawals: z.int(),
    fees: z.int(),
    topups: z.int(),
    refunds: z.int(),
  }),
  closingBalance: z.int(),
  items: z.array(movementSchema),
  nextCursor: z.string().nullable(),
});
export type Statement = z.infer<typeof statementSchema>;

export const getReportRoute = {
  method: 'GET',
  url: '/reports',
  config: { access: 'owner' },
  schema: {
    summary: 'Totals of the transactions that a filter lists',
    querystring: reportQuerySchema,
    response: { 200: reportSchema },
  },
} satisfies Route;

export const getBestSellersRoute = {
  method: 'GET',
  url: '/reports/best-sellers',
  config: { access: 'owner' },
  schema: {
    summary: 'The ten products of which most were sold',
    querystring: transactionFilterSchema,
    response: { 200: listOf(bestSellerSchema) },
  },
} satisfies Route;

export const getStatementRoute = {
  method: 'GET',
  url: '/statement',
  config: { access: 'owner' },
  schema: {
    summary: 'Each change of the balance, newest first',
    querystring: statementQuerySchema,
    response: { 200: statementSchema },
  },
} satisfies Route;
