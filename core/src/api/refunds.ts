import { z } from 'zod';
import { idParamsSchema, idSchema, nameSchema, timeSchema } from './fields';
import { pinSchema } from './pin';
import type { Route } from './route';
import { methodSchema } from './transactions';

const MAX_REASON_LENGTH = 140;

export const refundRequestSchema = z.object({
  id: idSchema,
  /** The cash sale's or the payment's. */
  transactionId: idSchema,
  reason: nameSchema(MAX_REASON_LENGTH),
  pin: pinSchema,
});
export type RefundRequest = z.infer<typeof refundRequestSchema>;

const refundSchema = z.object({
  id: idSchema,
  merchantId: idSchema,
  /** What is refunded. */
  transactionId: idSchema,
  /** The `refund` row that this added. */
  refundTransactionId: idSchema,
  /** A cash refund is a void. It completes at once, and leaves the balance alone. */
  method: methodSchema,
  /** The gross amount. The payment's fee is not given back. */
  amount: z.int(),
  reason: z.string(),
  status: z.enum(['requested', 'processing', 'completed', 'failed']),
  /** In the acquirer's or the operator's own words. */
  failReason: z.string().nullable(),
  createdAt: timeSchema,
});
export type Refund = z.infer<typeof refundSchema>;

export const requestRefundRoute = {
  method: 'POST',
  url: '/refunds',
  config: { access: 'owner' },
  schema: {
    summary: 'Void a cash sale, or refund a QRIS payment in full',
    body: refundRequestSchema,
    response: { 200: refundSchema },
  },
} satisfies Route;

export const getRefundRoute = {
  method: 'GET',
  url: '/refunds/:id',
  config: { access: 'owner' },
  schema: { summary: 'A refund as it stands', params: idParamsSchema, response: { 200: refundSchema } },
} satisfies Route;
