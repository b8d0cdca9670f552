import { problem } from '@qris/core/api/fields';
import { bankName } from '@qris/core/rules/banks';
import { maskNumber } from '@qris/core/rules/identity';
import { z } from 'zod';
import { decideBankAccount } from '../../../features/bank-accounts/decideBankAccount';
import { Choice } from '../../../web/fields';
import { MerchantLink } from '../../MerchantLink';
import { reasonFormSchema } from '../../ReasonField';
import { accountDetailsSchema, describeAccount, merchantOf } from '../caseFacts';
import type { CaseGuide, Remedy } from '../CaseGuide';

const decisionSchema = reasonFormSchema.extend({ decision: z.enum(['accept', 'reject'], problem('required')) });

const DECISIONS = { '': 'Choose', accept: 'Accept: allow withdrawals to it', reject: 'Turn it down' };

const decide: Remedy<z.infer<typeof decisionSchema>> = {
  title: 'Decide on the account',
  hint: 'If you turn it down, the owner reads your reason in the app.',
  button: 'Save the decision',
  schema: decisionSchema,
  fields: <Choice label="Decision" name="decision" options={DECISIONS} />,
  async apply(commit, { subject, merchantId }, { decision, reason }) {
    const verified = decision === 'accept';
    await decideBankAccount(commit, subject, verified ? { verified } : { verified, rejectionReason: reason });
    return { action: 'case_settled', merchantId, outcome: verified ? 'Account accepted' : 'Account turned down' };
  },
};

export const accountNameMismatch: CaseGuide = {
  title: 'Bank account in another name',
  advice:
    "The bank's name for it is neither the owner's nor the business's. Check with the owner before you accept it.",
  holdsMerchantUp: true,
  summary({ details }) {
    const { bankCode, accountNumber } = accountDetailsSchema.parse(details);
    return `${bankName(bankCode)} ${maskNumber(accountNumber)}`;
  },
  async evidence(db, theCase) {
    const merchant = await merchantOf(db, theCase);
    return {
      Merchant: <MerchantLink merchant={merchant} />,
      Owner: merchant.ownerName,
      ...describeAccount(accountDetailsSchema.parse(theCase.details)),
    };
  },
  remedy: decide,
};
