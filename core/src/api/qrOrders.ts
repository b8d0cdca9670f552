import { z } from 'zod';
import { idParamsSchema, idSchema, positiveRupiahSchema, textSchema, timeSchema } from './fields';
import type { Route } from './route';
import { transactionSchema } from './transactions';

const MAX_NOTE_LENGTH = 140;

export const qrOrderSchema = z.object({
  id: idSchema,
  merchantId: idSchema,
  kind: z.literal('dynamic'),
  amount: z.int(),
  note: z.string().nullable(),
  /** Null while the code is being prepared: the acquirer timed out, and is asked again. */
  payload: z.string().nullable(),
  status: z.enum(['open', 'paid', 'expired', 'cancelled']),
  /** True once the acquirer has said that an expired or cancelled order wasn't paid. */
  confirmedUnpaid: z.boolean(),
  /** The acquirer's own words, if it refused to make the code. The order is then cancelled. */
  refusalMessage: z.string().nullable(),
  /** The money that arrived for this order, oldest first. An underpayment is listed, and leaves the order unpaid. */
  payments: z.array(transactionSchema),
  /** The one of `payments` that made the order paid. */
  transactionId: idSchema.nullable(),
  expiresAt: timeSchema,
  createdBy: idSchema,
  createdAt: timeSchema,
});
export type QrOrder = z.infer<typeof qrOrderSchema>;

const qrOrderRequestSchema = z.object({
  id: idSchema,
  amount: positiveRupiahSchema,
  note: textSchema(MAX_NOTE_LENGTH).optional(),
});
export type QrOrderRequest = z.infer<typeof qrOrderRequestSchema>;

export const createQrOrderRoute = {
  method: 'POST',
  url: '/qr-orders',
  config: { access: 'member' },
  schema: { summary: 'Make a dynamic code', body: qrOrderRequestSchema, response: { 200: qrOrderSchema } },
} satisfies Route;

export const getQrOrderRoute = {
  method: 'GET',
  url: '/qr-orders/:id',
  config: { access: 'member' },
  schema: { summary: 'An order as it stands', params: idParamsSchema, response: { 200: qrOrderSchema } },
} satisfies Route;

export const checkQrOrderRoute = {
  method: 'POST',
  url: '/qr-orders/:id/check',
  config: { access: 'member' },
  schema: {
    summary: 'Ask the acquirer about an order now. Refused with provider_unreachable if it gives no answer.',
    params: idParamsSchema,
    response: { 200: qrOrderSchema },
  },
} satisfies Route;

export const cancelQrOrderRoute = {
  method: 'POST',
  url: '/qr-orders/:id/cancel',
  config: { access: 'member' },
  schema: {
    summary: 'Cancel an order. One that is paid stays paid.',
    params: idParamsSchema,
    response: { 200: qrOrderSchema },
  },
} satisfies Route;
