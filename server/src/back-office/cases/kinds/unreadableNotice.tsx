import { positiveRupiahSchema, requiredTextSchema } from '@qris/core/api/fields';
import { z } from 'zod';
import type { CaseRow } from '../../../db/tables/payments';
import { creditNewPayment } from '../../../features/payments/creditCase';
import { Field } from '../../../web/fields';
import { FormProblem } from '../../../web/rejection';
import { typedRupiahSchema } from '../../../web/typedRupiah';
import type { CaseGuide, Remedy } from '../CaseGuide';
import { credited, creditForm, lockPayee } from '../creditForm';

/** As much as SNAP's references hold. */
const MAX_REFERENCE_LENGTH = 64;
const NOT_STATED = {
  rrn: null,
  nmid: null,
  acquirerMerchantId: null,
  orderReference: null,
  issuer: null,
  paidAt: null,
};

const detailsSchema = z.object({ bodyBase64: z.string() });
const typedPaymentSchema = creditForm.schema.extend({
  reference: requiredTextSchema(MAX_REFERENCE_LENGTH),
  amount: typedRupiahSchema.pipe(positiveRupiahSchema),
});

const credit: Remedy<z.infer<typeof typedPaymentSchema>> = {
  ...creditForm,
  schema: typedPaymentSchema,
  fields: (
    <>
      <Field
        label="Payment's reference"
        name="reference"
        hint="Exactly as the acquirer gives it, so that the payment counts once"
        required
      />
      <Field label="Amount" name="amount" inputMode="numeric" required />
      {creditForm.fields}
    </>
  ),
  async apply(commit, theCase, { reference, amount, ...typed }, now) {
    const payee = await lockPayee(commit, typed);
    const wasNew = await creditNewPayment(commit, { ...NOT_STATED, reference, amount }, { theCase, payee, now });
    if (!wasNew) throw new FormProblem('A payment with this reference is recorded already', 'reference');
    return credited(amount, payee);
  },
};

export const unreadableNotice: CaseGuide = {
  title: 'Unreadable notice',
  advice: "The acquirer signed this notice, but it couldn't be read. Ask the acquirer whether money arrived.",
  summary: (theCase) => `${bodyOf(theCase).length} bytes`,
  evidence: async (_db, theCase) => ({ Notice: <code>{bodyOf(theCase).toString()}</code> }),
  remedy: credit,
};

function bodyOf({ details }: CaseRow): Buffer {
  return Buffer.from(detailsSchema.parse(details).bodyBase64, 'base64');
}
