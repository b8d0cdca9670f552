import { z } from 'zod';
import { daySchema, idParamsSchema, idSchema, languageSchema, listOf, problem, textSchema, timeSchema } from './fields';
import type { Route } from './route';

export const TRANSACTION_TYPES = ['qris_in', 'invoice_in', 'cash_in', 'topup', 'withdrawal', 'fee', 'refund'] as const;
const transactionTypeSchema = z.enum(TRANSACTION_TYPES);
export type TransactionType = z.infer<typeof transactionTypeSchema>;

export const methodSchema = z.enum(['qris', 'cash']);

/** Money that came by QRIS. */
export const QRIS_TYPES: readonly TransactionType[] = ['qris_in', 'invoice_in'];

/** The types that count as income. */
export const INCOME_TYPES: readonly TransactionType[] = [...QRIS_TYPES, 'cash_in'];

/** What is odd about a payment. The money is credited all the same. */
const odditySchema = z.enum(['late', 'extra', 'underpaid', 'overpaid']);
export type Oddity = z.infer<typeof odditySchema>;

export const transactionSchema = z.object({
  id: idSchema,
  merchantId: idSchema,
  type: transactionTypeSchema,
  gross: z.int(),
  /** `fee`, `net` and `rateBasisPoints` are absent for a cashier. */
  fee: z.int().optional(),
  net: z.int().optional(),
  rateBasisPoints: z.int().optional(),
  rrn: z.string().nullable(),
  /** What the provider knows money out by. For a refund, the reference of what it undoes. */
  reference: z.string().optional(),
  payerIssuer: z.string().nullable(),
  /** What the money was for, such as a QR order. Null for a payment to the sticker. */
  sourceId: idSchema.nullable(),
  /** Present when the money was for a POS sale, which lists the items. */
  saleId: idSchema.optional(),
  /** Present on a sale or payment whose refund is under way or done. */
  refund: z.object({ id: idSchema, status: z.enum(['pending', 'success']) }).optional(),
  /** Present on a `refund` row. Cash is a void. */
  refundMethod: methodSchema.optional(),
  note: z.string().nullable(),
  oddities: z.array(odditySchema),
  status: z.enum(['pending', 'success', 'failed']),
  /** For a payment, when it was paid, which may be long before its notice came. */
  createdAt: timeSchema,
});
export type Transaction = z.infer<typeof transactionSchema>;

const transactionDetailSchema = transactionSchema.extend({
  /** Who rang it up or made its code. The owner has no name here. */
  cashier: z.object({ role: z.enum(['owner', 'cashier']), name: z.string().nullable() }).nullable(),
});
export type TransactionDetail = z.infer<typeof transactionDetailSchema>;

/** Fewer would match too many references. */
export const MIN_REFERENCE_ENDING = 4;

const rangeDaySchema = daySchema.regex(/^20/, problem('not_a_date'));

/** Jakarta days, both included. */
export const dateRangeSchema = z
  .object({ from: rangeDaySchema.optional(), to: rangeDaySchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'must not be before from' });

/** For a list that is paged by time. */
export const timeCursorSchema = z.string().regex(/^-?\d{1,14}_\d{1,15}$/);

/** `qris` takes in invoices' payments. A refund has its payment's method, and other money out has none. */
export const transactionFilterSchema = dateRangeSchema.safeExtend({
  method: methodSchema.optional(),
  type: transactionTypeSchema.optional(),
});
export type TransactionFilter = z.infer<typeof transactionFilterSchema>;

const transactionQuerySchema = transactionFilterSchema.safeExtend({
  /** An amount, written any usual way, or the end of a reference. */
  search: textSchema(80).optional(),
  cursor: timeCursorSchema.optional(),
});
export type TransactionQuery = z.infer<typeof transactionQuerySchema>;

export const listTransactionsRoute = {
  method: 'GET',
  url: '/transactions',
  config: { access: 'member' },
  schema: {
    summary: 'Transactions, newest first',
    querystring: transactionQuerySchema,
    response: { 200: listOf(transactionSchema) },
  },
} satisfies Route;

export const exportTransactionsRoute = {
  method: 'GET',
  url: '/transactions.csv',
  config: { access: 'owner' },
  schema: {
    summary: 'All that a filter lists, streamed as CSV. In Indonesian it is parted by semicolons.',
    querystring: transactionFilterSchema.safeExtend({ language: languageSchema.optional() }),
    response: { 200: z.unknown().describe('text/csv') },
  },
} satisfies Route;

export const getTransactionRoute = {
  method: 'GET',
  url: '/transactions/:id',
  config: { access: 'member' },
  schema: { summary: 'One transaction', params: idParamsSchema, response: { 200: transactionDetailSchema } },
} satisfies Route;
