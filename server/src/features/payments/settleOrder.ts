import type { Commit } from '../../db/database';
import type { TransactionRow } from '../../db/tables/ledger';
import { changeOrder, readOrder, statusAt } from '../qr-orders/orders';
import { cancelOtherCodes, isCartPaid } from '../sales/carts';
import { findSaleOfOrder } from '../sales/getSale';
import { paySale } from '../sales/paySale';
import { judgePayment } from './judgePayment';

/** Applies one payment to its order and sale, under the merchant's lock. Returns the credit, marked with them. */
export async function settleOrder(
  commit: Commit,
  orderId: string,
  credit: TransactionRow,
  now: Date,
): Promise<TransactionRow> {
  const order = await readOrder(commit, orderId);
  const sale = await findSaleOfOrder(commit, orderId);
  const { paysOrder, oddities } = judgePayment(credit.gross, {
    amount: order.amount,
    status: statusAt(order, now),
    paidElsewhere: sale !== null && (await isCartPaid(commit, sale)),
  });
  const marked = {
    ...credit,
    oddities,
    sourceId: order.id,
    qrOrderId: order.id,
    saleId: sale?.id ?? null,
    cashierUid: order.createdBy,
    note: order.note,
  };
  if (!paysOrder) return marked;

  await changeOrder(commit, order, { status: 'paid', transactionId: credit.id, confirmedUnpaid: false });
  if (sale) {
    await paySale(commit, sale, marked);
    await cancelOtherCodes(commit, sale, now);
  }
  return marked;
}
