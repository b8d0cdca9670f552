import { positiveRupiahSchema, requiredTextSchema, typedRupiahSchema } from '@qris/core/api/fields';
import { z } from 'zod';
import type { Commit } from '../../../db/database';
import type { CaseRow } from '../../../db/tables/payments';
import { creditNewPayment } from '../../../features/payments/creditCase';
import { Checkbox, Field } from '../../../web/fields';
import { FormProblem } from '../../../web/rejection';
import type { CaseGuide, Remedy } from '../CaseGuide';
import { credited, creditForm, lockPayee } from '../creditForm';

/** As much as SNAP's references hold. */
const MAX_REFERENCE_LENGTH = 64;
/** Dots and dashes stay, because a reference may hold them. */
const SPACES_AND_INVISIBLE_MARKS = /[\s\p{Cf}]/gu;
const NOT_STATED = { rrn: null, nmid: null, acquirerMerchantId: null, issuer: null, paidAt: null };

const detailsSchema = z.object({ bodyBase64: z.string() });
const typedPaymentSchema = creditForm.schema.extend({
  reference: z
    .string()
    .overwrite((text) => text.replace(SPACES_AND_INVISIBLE_MARKS, ''))
    .pipe(requiredTextSchema(MAX_REFERENCE_LENGTH)),
  isNotInNotice: z.stringbool().default(false),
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
      <Checkbox label="The notice lacks the reference, and the acquirer gave me this one" name="isNotInNotice" />
      <Field label="Amount" name="amount" inputMode="numeric" required />
      {creditForm.fields}
    </>
  ),
  async apply(commit, theCase, { reference, isNotInNotice, amount, ...typed }, now) {
    // Under a mistyped reference, the same payment would be credited again when a readable notice came.
    const words = wordsOf(theCase);
    if (!isNotInNotice && !words.includes(reference))
      throw new FormProblem("The notice doesn't hold this reference", 'reference');

    const payee = await lockPayee(commit, typed);
    const orderReference = await findOrderAmong(commit, payee.id, words);
    const payment = { ...NOT_STATED, reference, orderReference, amount };
    const wasNew = await creditNewPayment(commit, payment, { theCase, payee, now });
    if (!wasNew) throw new FormProblem('A payment with this reference is recorded already', 'reference');
    return credited(amount, payee);
  },
};

export const unreadableNotice: CaseGuide = {
  title: 'Unreadable notice',
  advice: "This notice, or row of history, came from the acquirer and couldn't be read. Ask whether money arrived.",
  summary: (theCase) => `${bodyOf(theCase).length} bytes`,
  evidence: async (_db, theCase) => ({ Notice: <code>{bodyOf(theCase).toString()}</code> }),
  remedy: credit,
};

async function findOrderAmong(commit: Commit, merchantId: string, words: string[]): Promise<string | null> {
  const order = await commit
    .selectFrom('qrOrders')
    .select('reference')
    .where('merchantId', '=', merchantId)
    .where((row) => row('reference', '=', row.fn.any(row.val(words))))
    .executeTakeFirst();
  return order?.reference ?? null;
}

function wordsOf(theCase: CaseRow): string[] {
  const text = bodyOf(theCase).toString();
  return text.match(/[\w.-]+/g) ?? [];
}

function bodyOf({ details }: CaseRow): Buffer {
  return Buffer.from(detailsSchema.parse(details).bodyBase64, 'base64');
}
