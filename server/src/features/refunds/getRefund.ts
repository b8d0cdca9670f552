import type { Refund } from '@qris/core/api/refunds';
import type { Database } from '../../db/database';
import type { RefundRow } from '../../db/tables/refunds';
import { Refusal } from '../../Refusal';
import type { Member } from '../../sessions/sessions';

export async function getRefund(db: Database, owner: Member, id: string): Promise<Refund> {
  const row = await findRefund(db, id);
  if (row?.merchantId !== owner.merchantId) throw new Refusal('not_found');
  return {
    id,
    merchantId: row.merchantId,
    transactionId: row.transactionId,
    refundTransactionId: row.refundTransactionId,
    method: row.method,
    amount: row.amount,
    reason: row.reason,
    status: row.status,
    failReason: row.failReason,
    createdAt: row.createdAt.toISOString(),
  };
}

export function findRefund(db: Database, id: string): Promise<RefundRow | undefined> {
  return db.selectFrom('refunds').selectAll().where('id', '=', id).executeTakeFirst();
}
