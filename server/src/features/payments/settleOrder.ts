import type { Commit } from '../../db/database';
import type { TransactionRow } from '../../db/tables/ledger';
import { changeOrder, readOrder, statusAt } from '../qr-orders/orders';
import { judgePayment } from './judgePayment';
import { purposeOf } from './purposeOf';

/** Applies one payment to its order and what that is for, under the merchant's lock. Returns the credit, marked. */
export async function settleOrder(
  commit: Commit,
  orderId: string,
  credit: TransactionRow,
  now: Date,
): Promise<TransactionRow> {
  const order = await readOrder(commit, orderId);
  const purpose = await purposeOf(commit, order, now);
  const { paysOrder, oddities } = judgePayment(credit.gross, {
    amount: order.amount,
    status: statusAt(order, now),
    isOwed: purpose.isOwed,
  });

  const marked = {
    ...credit,
    oddities,
    sourceId: order.id,
    qrOrderId: order.id,
    cashierUid: order.createdBy,
    note: order.note,
    ...purpose.marks,
  };
  if (paysOrder) {
    await changeOrder(commit, order, { status: 'paid', transactionId: credit.id, confirmedUnpaid: false });
    await purpose.settle?.(marked);
  }
  await purpose.acknowledge?.(marked);
  return marked;
}
