import type { Payment } from '../model/Model';
import { book, codePayment, newRrn, notify, sendNotice, stickerPayment } from '../providers';
import type { Run } from '../Run';
import { reconcile } from './time';

const UNKNOWN_NMID = 'ID1099999999999';

export function payUnknownMerchant(run: Run) {
  return payOddly(run, stickerPayment(run), { nmid: UNKNOWN_NMID }, 'unknown_merchant');
}

export function payCodeToNeighbour(run: Run) {
  const payment = codePayment(run);
  return payment ? payOddly(run, payment, { nmid: run.neighbour.nmid }, 'other_merchants_order') : false;
}

export function payUnderUsedReference(run: Run) {
  const first = run.pickRecent(run.model.payments.filter(({ row, heldAs }) => row && !heldAs));
  return first ? payOddly(run, unmistakablePayment(run), { rrn: first.notice.rrn }, 'reference_reused') : false;
}

/** A readable notice, a poll or reconciliation may still find the payment before the operator credits it. */
export function payWithUnreadableNotice(run: Run) {
  const payment = run.oneIn(2) ? codePayment(run) : stickerPayment(run);
  if (!payment) return false;
  run.model.paymentCases.open('unreadable_notice', book(run, payment));
  return sendNotice(run, { ...payment.notice, amount: 'unreadable' }, 400);
}

/** The acquirer's history gives a payment another reference than its notice did, as reconciliation then finds. */
export async function payUnderTwoReferences(run: Run) {
  const { model } = run;
  const notified = unmistakablePayment(run);
  const listed = { notice: { ...notified.notice, rrn: newRrn(run) } };
  model.payments.push(notified);
  run.world.gateway.books.addPayment(listed.notice);

  await notify(run, notified);
  await reconcile(run);
  model.paymentCases.open('payment_not_in_history', notified);
  model.paymentCases.open('possible_duplicate', listed);
}

/** No other payment has its amount. Where a reference is in doubt, the server tells payments apart by that. */
function unmistakablePayment(run: Run) {
  return stickerPayment(run, 500_000 + run.model.payments.length);
}

function payOddly(run: Run, { notice, order }: Payment, oddFields: Partial<Payment['notice']>, heldAs: string) {
  return notify(run, book(run, { notice: { ...notice, ...oddFields }, order, heldAs }));
}
