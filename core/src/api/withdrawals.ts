import { z } from 'zod';
import {
  idParamsSchema,
  idSchema,
  listOf,
  pageQuerySchema,
  positiveRupiahSchema,
  rupiahSchema,
  timeSchema,
} from './fields';
import { pinSchema } from './pin';
import type { Route } from './route';

const withdrawalRequestSchema = z.object({
  id: idSchema,
  bankAccountId: idSchema,
  /** What the bank receives. The fee goes on top. */
  amount: positiveRupiahSchema,
  /** The fee that the owner was shown. If it has changed since, the withdrawal is refused. */
  fee: rupiahSchema.optional(),
  pin: pinSchema,
});
export type WithdrawalRequest = z.infer<typeof withdrawalRequestSchema>;

const withdrawalSchema = z.object({
  id: idSchema,
  merchantId: idSchema,
  bankAccountId: idSchema,
  /** These three are still given after the account is deleted. */
  bankCode: z.string(),
  accountNumber: z.string(),
  accountName: z.string(),
  amount: z.int(),
  fee: z.int(),
  net: z.int(),
  status: z.enum(['requested', 'processing', 'completed', 'failed']),
  /** In the provider's or the operator's own words. */
  failReason: z.string().nullable(),
  /** What the provider knows it by. */
  reference: z.string(),
  createdAt: timeSchema,
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

export const requestWithdrawalRoute = {
  method: 'POST',
  url: '/withdrawals',
  config: { access: 'owner' },
  schema: {
    summary: 'Withdraw to a verified account',
    body: withdrawalRequestSchema,
    response: { 200: withdrawalSchema },
  },
} satisfies Route;

export const getWithdrawalRoute = {
  method: 'GET',
  url: '/withdrawals/:id',
  config: { access: 'owner' },
  schema: { summary: 'A withdrawal as it stands', params: idParamsSchema, response: { 200: withdrawalSchema } },
} satisfies Route;

export const listWithdrawalsRoute = {
  method: 'GET',
  url: '/withdrawals',
  config: { access: 'owner' },
  schema: {
    summary: 'Withdrawals, newest first',
    querystring: pageQuerySchema,
    response: { 200: listOf(withdrawalSchema) },
  },
} satisfies Route;
