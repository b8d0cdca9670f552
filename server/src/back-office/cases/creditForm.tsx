import { requiredTextSchema } from '@qris/core/api/fields';
import { withoutSeparators } from '@qris/core/rules/identity';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { z } from 'zod';
import type { Commit } from '../../db/database';
import type { MerchantRow } from '../../db/tables/people';
import { Field } from '../../web/fields';
import { FormProblem } from '../../web/rejection';
import type { Resolution } from './CaseGuide';

const MAX_TYPED_LENGTH = 200;

const payeeSchema = z.object({
  nmid: requiredTextSchema(MAX_TYPED_LENGTH).transform((text) => withoutSeparators(text).toUpperCase()),
  businessName: requiredTextSchema(MAX_TYPED_LENGTH),
});
export type TypedPayee = z.infer<typeof payeeSchema>;

/** What every remedy that credits a merchant has in common. */
export const creditForm = {
  title: 'Credit a merchant',
  hint: "The merchant is charged its present rate, and is alerted as for any payment. This can't be undone.",
  button: 'Credit the payment',
  schema: payeeSchema,
  fields: (
    <>
      <Field label="Merchant's NMID" name="nmid" required />
      <Field label="Business name" name="businessName" hint="So that a mistyped NMID credits nobody" required />
    </>
  ),
};

export async function lockPayee(commit: Commit, { nmid, businessName }: TypedPayee): Promise<MerchantRow> {
  const merchant = await commit
    .selectFrom('merchants')
    .selectAll()
    .where('nmid', '=', nmid)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!merchant) throw new FormProblem('No merchant has this NMID', 'nmid');
  if (merchant.businessName.localeCompare(businessName, 'id', { sensitivity: 'base', ignorePunctuation: true }) !== 0) {
    throw new FormProblem(`That NMID belongs to ${merchant.businessName}`, 'businessName');
  }
  return merchant;
}

export function credited(amount: number, payee: MerchantRow): Resolution {
  const outcome = `Credited ${formatRupiah(amount)} to ${payee.businessName}`;
  return { action: 'case_credited', merchantId: payee.id, outcome };
}
