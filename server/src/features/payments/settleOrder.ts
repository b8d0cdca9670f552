import type { Commit } from '../../db/database';
import type { TransactionRow } from '../../db/tables/ledger';
import { changeOrder, readOrder, statusAt } from '../qr-orders/orders';
import { judgePayment } from './judgePayment';

/** Applies one payment to its order, under the merchant's lock. Returns the credit, marked with what it was for. */
export async function settleOrder(
  commit: Commit,
  orderId: string,
  credit: TransactionRow,
  now: Date,
): Promise<TransactionRow> {
  const order = await readOrder(commit, orderId);
  const { paysOrder, oddities } = judgePayment(credit.gross, { amount: order.amount, status: statusAt(order, now) });
  if (paysOrder) await changeOrder(commit, order, { status: 'paid', transactionId: credit.id, confirmedUnpaid: false });

  return {
    ...credit,
    oddities,
    sourceId: order.id,
    qrOrderId: order.id,
    cashierUid: order.createdBy,
    note: order.note,
  };
}
