import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { Database } from '../../../db/database';
import type { CaseRow } from '../../../db/tables/payments';
import { payoutChannel } from '../../../features/withdrawals/payoutChannel';
import { refundCompletedWithdrawal } from '../../../features/withdrawals/refundCompletedWithdrawal';
import { reasonFormSchema } from '../../ReasonField';
import { accountDetailsSchema, describeAccount, linkMerchant } from '../caseFacts';
import type { CaseGuide, Remedy } from '../CaseGuide';
import { settleRemedy } from '../settleRemedy';

const detailsSchema = accountDetailsSchema.extend({ reference: z.string(), amount: z.int(), fee: z.int() });

const refund: Remedy<z.infer<typeof reasonFormSchema>> = {
  title: 'Refund the merchant',
  hint: "The withdrawal becomes failed, and the owner reads your reason in the app. This can't be undone.",
  button: 'Refund it, with its fee',
  schema: reasonFormSchema,
  async apply(commit, { subject, merchantId }, { reason }, now) {
    await refundCompletedWithdrawal(commit, subject, reason, now);
    return { action: 'case_settled', merchantId, outcome: 'Refunded with its fee' };
  },
};

export const payoutUnknown: CaseGuide = {
  title: 'Payout with no final answer',
  advice: 'Ask the provider about this reference. If you refund it and the bank then receives it, it is paid twice.',
  holdsMerchantUp: true,
  summary,
  evidence,
  remedy: settleRemedy(payoutChannel, { title: 'Settle the withdrawal', completed: 'The bank received it' }),
};

export const payoutCompletedAfterRefund: CaseGuide = {
  title: 'Payout completed after its refund',
  advice: 'The merchant has this money twice: at the bank, and in the balance. Recover it, and say how when you close.',
  summary,
  evidence,
  remedy: null,
};

export const payoutFailedAfterCompletion: CaseGuide = {
  title: 'Payout failed after an operator completed it',
  advice: 'The provider says that the bank got nothing. Refund it, unless the merchant was paid some other way.',
  summary,
  evidence,
  remedy: refund,
};

function summary({ details }: CaseRow): string {
  const { amount, reference } = detailsSchema.parse(details);
  return `${formatRupiah(amount)}, reference ${reference}`;
}

async function evidence(db: Database, theCase: CaseRow): Promise<Record<string, ReactNode>> {
  const { amount, fee, reference, ...account } = detailsSchema.parse(theCase.details);
  return {
    Merchant: await linkMerchant(db, theCase),
    Amount: formatRupiah(amount),
    Fee: formatRupiah(fee),
    Reference: reference,
    ...describeAccount(account),
  };
}
