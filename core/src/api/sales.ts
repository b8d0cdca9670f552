import { z } from 'zod';
import { MAX_LINES, MAX_QUANTITY } from '../rules/cart';
import { idParamsSchema, idSchema, rupiahSchema, textSchema, timeSchema } from './fields';
import { qrOrderSchema } from './qrOrders';
import type { Route } from './route';
import { transactionSchema, methodSchema } from './transactions';

const MAX_ITEM_NAME_LENGTH = 200;

/** A line as it was rung up, whatever has happened to its product since. A typed amount has no product. */
const saleItemSchema = z.object({
  productId: idSchema.nullish(),
  name: textSchema(MAX_ITEM_NAME_LENGTH),
  price: rupiahSchema,
  qty: z.int().min(1).max(MAX_QUANTITY),
});
export type SaleItem = z.infer<typeof saleItemSchema>;

export const saleRequestSchema = z.object({
  id: idSchema,
  items: z.array(saleItemSchema).min(1).max(MAX_LINES),
  discount: rupiahSchema,
  method: methodSchema,
  /** When cash was rung up. A time in the future, or before the shop existed, becomes the time of arrival. */
  createdAt: timeSchema,
  /** For cash. */
  tendered: rupiahSchema.nullish(),
  /** For QRIS: the transaction of a payment to the sticker that pays for this sale, so that no code is made. */
  paymentId: idSchema.nullish(),
  /** Who rang it up, if not the caller: anyone who is or was a member of the shop. */
  cashierUid: idSchema.nullish(),
  /** An earlier charge of the same cart. Its code is cancelled, and the goods count once, whichever is paid first. */
  replacesSaleId: idSchema.nullish(),
  /** A cash sale's place in the phone's queue, which is sent in order. `GET /home` says how far it has counted. */
  queue: z.object({ id: idSchema, position: z.int().min(1) }).optional(),
});
export type SaleRequest = z.infer<typeof saleRequestSchema>;

const saleSchema = z.object({
  id: idSchema,
  merchantId: idSchema,
  items: z.array(saleItemSchema),
  discount: z.int(),
  total: z.int(),
  method: methodSchema,
  /** Cash is paid at once. A QRIS sale follows its order. */
  status: qrOrderSchema.shape.status,
  /** These two are null for QRIS. */
  tendered: z.int().nullable(),
  change: z.int().nullable(),
  /** These two are null for cash, and for a payment to the sticker. The order has the same id as its sale. */
  qrOrderId: idSchema.nullable(),
  qrOrder: qrOrderSchema.nullable(),
  /** What paid for it. It is marked extra if another charge of the same cart was paid first. */
  transaction: transactionSchema.nullable(),
  replacesSaleId: idSchema.nullable(),
  /** The first charge of this cart to be paid, which may be this one. Null while the cart is unpaid, or refunded. */
  paidSaleId: idSchema.nullable(),
  cashierUid: idSchema,
  createdAt: timeSchema,
});
export type Sale = z.infer<typeof saleSchema>;

export const createSaleRoute = {
  method: 'POST',
  url: '/sales',
  config: { access: 'member' },
  schema: {
    summary: 'Record a cash sale, or a QRIS sale with a new code or with a payment made to the sticker',
    body: saleRequestSchema,
    response: { 200: saleSchema },
  },
} satisfies Route;

export const getSaleRoute = {
  method: 'GET',
  url: '/sales/:id',
  config: { access: 'member' },
  schema: { summary: 'A sale as it stands', params: idParamsSchema, response: { 200: saleSchema } },
} satisfies Route;
