import { z } from 'zod';
import { idParamsSchema, idSchema, timeSchema } from './fields';
import type { Route } from './route';

export const TRANSACTION_TYPES = ['qris_in', 'invoice_in', 'cash_in', 'topup', 'withdrawal', 'fee'] as const;
const transactionTypeSchema = z.enum(TRANSACTION_TYPES);
export type TransactionType = z.infer<typeof transactionTypeSchema>;

/** Money that came by QRIS. */
export const QRIS_TYPES: readonly TransactionType[] = ['qris_in', 'invoice_in'];

/** The types that count as income. They are also the only ones that a cashier sees. */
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
  payerIssuer: z.string().nullable(),
  /** What the money was for, such as a QR order. Null for a payment to the sticker. */
  sourceId: idSchema.nullable(),
  /** Present when the money was for a POS sale, which lists the items. */
  saleId: idSchema.optional(),
  note: z.string().nullable(),
  oddities: z.array(odditySchema),
  status: z.enum(['pending', 'success', 'failed']),
  /** For a payment, when it was paid, which may be long before its notice came. */
  createdAt: timeSchema,
});
export type Transaction = z.infer<typeof transactionSchema>;

export const getTransactionRoute = {
  method: 'GET',
  url: '/transactions/:id',
  config: { access: 'member' },
  schema: { summary: 'One transaction', params: idParamsSchema, response: { 200: transactionSchema } },
} satisfies Route;
