import { randomUUID } from 'node:crypto';
import type { Commit } from '../../db/database';
import type { CaseRow } from '../../db/tables/payments';
import { postTransactions } from '../../ledger/postTransactions';
import type { Payment } from '../../ports/PaymentGateway';
import { creditFor } from './creditFor';
import type { Payee } from './findPayee';
import { settleOrder } from './settleOrder';

/** An operator's decision that a case's payment is this merchant's. The commit must hold that merchant's lock. */
type CaseCredit = { theCase: CaseRow; payee: Payee; now: Date };

/** Credits a payment whose reference was taken when it became a case. */
export async function creditHeldPayment(commit: Commit, payment: Payment, credit: CaseCredit): Promise<void> {
  const transactionId = randomUUID();
  await commit
    .updateTable('payments')
    .set({ transactionId, caseId: credit.theCase.id })
    .where('reference', '=', payment.reference)
    .where('transactionId', 'is', null)
    .returning('reference')
    .executeTakeFirstOrThrow();
  await book(commit, payment, credit, transactionId);
}

/** Takes a payment's reference and credits it. If the reference is taken already, it does nothing and gives false. */
export async function creditNewPayment(commit: Commit, payment: Payment, credit: CaseCredit): Promise<boolean> {
  const transactionId = randomUUID();
  const { reference, amount, paidAt } = payment;
  const { theCase, payee } = credit;
  const taken = await commit
    .insertInto('payments')
    .values({
      reference,
      nmid: payee.nmid,
      acquirerMerchantId: payee.acquirerMerchantId,
      amount,
      paidAt,
      transactionId,
      caseId: theCase.id,
      receivedAt: theCase.createdAt,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('reference')
    .executeTakeFirst();
  if (!taken) return false;

  await book(commit, payment, credit, transactionId);
  return true;
}

/** Credits a second payment that came under a taken reference. The case's id tells the two apart. */
export async function creditReusedReference(commit: Commit, payment: Payment, credit: CaseCredit): Promise<void> {
  const reference = `${payment.reference} ${credit.theCase.id}`;
  await creditNewPayment(commit, { ...payment, reference, rrn: payment.rrn ?? payment.reference }, credit);
}

/** Whether `creditReusedReference` made this reference up, so that the acquirer doesn't know it. */
export async function isMadeUpReference(commit: Commit, reference: string): Promise<boolean> {
  const { caseId } = await commit
    .selectFrom('payments')
    .select('caseId')
    .where('reference', '=', reference)
    .executeTakeFirstOrThrow();
  return caseId !== null && reference.endsWith(caseId);
}

/** The payment settles its order only if that is the payee's own. Otherwise it counts as paid to the sticker. */
async function book(commit: Commit, payment: Payment, credit: CaseCredit, transactionId: string): Promise<void> {
  const { theCase, payee, now } = credit;
  const order = await commit
    .selectFrom('qrOrders')
    .select('id')
    .where('reference', '=', payment.orderReference)
    .where('merchantId', '=', payee.id)
    .executeTakeFirst();

  const toSticker = creditFor(payment, payee, transactionId, theCase.createdAt);
  const transaction = order ? await settleOrder(commit, order.id, toSticker, now) : toSticker;
  await postTransactions(commit, [transaction], now);
}
