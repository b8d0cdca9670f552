import { problem } from '@qris/core/api/fields';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { z } from 'zod';
import { decideWithdrawal } from '../../../features/withdrawals/decideWithdrawal';
import { Choice } from '../../../web/fields';
import { reasonFormSchema } from '../../merchants/ReasonField';
import { accountDetailsSchema, describeAccount, linkMerchant } from '../caseFacts';
import type { CaseGuide, Remedy } from '../CaseGuide';

const detailsSchema = accountDetailsSchema.extend({ reference: z.string(), amount: z.int(), fee: z.int() });
const decisionSchema = reasonFormSchema.extend({ status: z.enum(['completed', 'failed'], problem('required')) });

const ANSWERS = { '': 'Choose', completed: 'The bank received it', failed: 'It failed for good: refund the merchant' };

const decide: Remedy<z.infer<typeof decisionSchema>> = {
  title: 'Settle the withdrawal',
  hint: "If it failed, the owner reads your reason in the app. This can't be undone.",
  button: 'Settle the withdrawal',
  schema: decisionSchema,
  fields: <Choice label="The provider's final answer" name="status" options={ANSWERS} />,
  async apply(commit, { subject, merchantId }, { status, reason }, now) {
    await decideWithdrawal(commit, subject, status === 'failed' ? { status, failReason: reason } : { status }, now);
    const outcome = status === 'failed' ? 'Failed, and refunded with its fee' : 'Completed';
    return { action: 'case_settled', merchantId, outcome };
  },
};

export const payoutUnknown: CaseGuide = {
  title: 'Payout with no final answer',
  advice: 'Ask the provider about this reference. If you refund it and the bank then receives it, it is paid twice.',
  holdsMerchantUp: true,
  summary({ details }) {
    const { amount, reference } = detailsSchema.parse(details);
    return `${formatRupiah(amount)}, reference ${reference}`;
  },
  async evidence(db, theCase) {
    const { amount, fee, reference, ...account } = detailsSchema.parse(theCase.details);
    return {
      Merchant: await linkMerchant(db, theCase),
      Amount: formatRupiah(amount),
      Fee: formatRupiah(fee),
      Reference: reference,
      ...describeAccount(account),
    };
  },
  remedy: decide,
};
