import { z } from 'zod';
import { withoutSeparators } from '../rules/identity';
import { listOf, positiveRupiahSchema, problem, timeSchema } from './fields';
import type { Route } from './route';
import { transactionSchema } from './transactions';

export const paymentCheckRequestSchema = z.object({
  /** The end of the reference on the customer's screen, or all of it. */
  reference: z
    .string()
    .max(100, problem('too_long'))
    .overwrite((text) => withoutSeparators(text).toLowerCase())
    .regex(/^[a-z0-9]{4,}$/, problem('not_a_reference')),
});

const paymentCheckSchema = z.discriminatedUnion('answer', [
  /** Newest first, ten at most. One with `refund` was refunded, and one with `saleId` has been used for a sale. */
  z.object({ answer: z.literal('found'), matches: z.array(transactionSchema) }),
  /** Neither we nor the acquirer, which has just been asked, have such a payment since `askedSince`. */
  z.object({ answer: z.literal('not_received'), askedSince: timeSchema }),
]);
export type PaymentCheck = z.infer<typeof paymentCheckSchema>;

const amountQuerySchema = z.object({ amount: z.coerce.number<number>().pipe(positiveRupiahSchema) });

export const checkPaymentRoute = {
  method: 'POST',
  url: '/payments/check',
  config: { access: 'member' },
  schema: {
    summary:
      "Whether a payment arrived. Refused with provider_unreachable or payment_under_review if that isn't known.",
    body: paymentCheckRequestSchema,
    response: { 200: paymentCheckSchema },
  },
} satisfies Route;

export const listTodaysPaymentsRoute = {
  method: 'GET',
  url: '/payments/today',
  config: { access: 'member' },
  schema: {
    summary: "Today's latest 50 QRIS payments of exactly this amount, newest first",
    querystring: amountQuerySchema,
    response: { 200: listOf(transactionSchema) },
  },
} satisfies Route;

export const listAttachablePaymentsRoute = {
  method: 'GET',
  url: '/payments/attachable',
  config: { access: 'member' },
  schema: {
    summary: "The last hour's sticker payments that could pay for a cart of this amount, newest first",
    querystring: amountQuerySchema,
    response: { 200: listOf(transactionSchema) },
  },
} satisfies Route;
