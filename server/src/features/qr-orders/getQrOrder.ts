import type { QrOrder } from '@qris/core/api/qrOrders';
import { inSnapshot } from '../../db/inSnapshot';
import { toTransaction } from '../../ledger/transactionView';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { readOwnOrder, statusAt } from './orders';

export function getQrOrder({ db, clock }: Services, member: Member, id: string): Promise<QrOrder> {
  return inSnapshot(db, async (snapshot) => {
    const order = await readOwnOrder(snapshot, member, id);
    const payments = await snapshot
      .selectFrom('transactions')
      .selectAll()
      .where('qrOrderId', '=', id)
      .orderBy('sequence')
      .execute();
    return {
      id: order.id,
      merchantId: order.merchantId,
      kind: 'dynamic',
      amount: order.amount,
      note: order.note,
      payload: order.payload,
      status: statusAt(order, clock.now()),
      confirmedUnpaid: order.confirmedUnpaid,
      refusalMessage: order.refusalMessage,
      payments: payments.map((row) => toTransaction(row, member.role)),
      transactionId: order.transactionId,
      expiresAt: order.expiresAt.toISOString(),
      createdBy: order.createdBy,
      createdAt: order.createdAt.toISOString(),
    };
  });
}
