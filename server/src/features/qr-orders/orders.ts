import type { QrOrder } from '@qris/core/api/qrOrders';
import { sql, type UpdateObject } from 'kysely';
import type { Commit, Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { QrOrderRow } from '../../db/tables/payments';
import { withMerchantLock } from '../../db/withMerchantLock';
import { release } from '../../due-work/claims';
import { appendEvent } from '../../events/appendEvents';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';

type OrderChange = UpdateObject<Tables, 'qrOrders'>;

/** An order past its deadline is expired at once, whether or not anything has marked it so. */
export function statusAt(order: Pick<QrOrderRow, 'status' | 'expiresAt'>, now: Date): QrOrder['status'] {
  return order.status === 'open' && now >= order.expiresAt ? 'expired' : order.status;
}

export function readOrder(db: Database, id: string): Promise<QrOrderRow> {
  return db.selectFrom('qrOrders').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function findOrder(db: Database, id: string): Promise<QrOrderRow | undefined> {
  return db.selectFrom('qrOrders').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function readOwnOrder(db: Database, member: Member, id: string): Promise<QrOrderRow> {
  const order = await findOrder(db, id);
  if (order?.merchantId !== member.merchantId) throw new Refusal('not_found');
  if (order.invoiceId !== null && member.role !== 'owner') throw new Refusal('not_found');
  return order;
}

/** Changes an order and tells the shop's phones. The commit must hold the merchant's lock. */
export async function changeOrder(commit: Commit, order: QrOrderRow, change: OrderChange): Promise<void> {
  await commit.updateTable('qrOrders').set(change).where('id', '=', order.id).execute();
  await appendEvent(commit, order.merchantId, { type: 'qr_order', id: order.id });
}

/** Changes an order only if its status is one of those given, since a payment may have arrived meanwhile. */
export function changeOrderIf(
  { db, clock }: Services,
  order: QrOrderRow,
  statuses: QrOrder['status'][],
  change: OrderChange,
): Promise<void> {
  return withMerchantLock(db, order.merchantId, async (commit) => {
    const current = await readOrder(commit, order.id);
    if (statuses.includes(statusAt(current, clock.now()))) await changeOrder(commit, current, change);
  });
}

/** Cancels an order as part of other work. The commit must hold the merchant's lock. */
export async function cancelIfOpen(commit: Commit, order: QrOrderRow, now: Date): Promise<void> {
  if (statusAt(order, now) !== 'open') return;
  await changeOrder(commit, order, cancellation(now));
}

/** No phone watches these orders, so there are no events. The commit must hold the merchant's lock. */
export async function cancelOrdersOfInvoice(commit: Commit, invoiceId: string, now: Date): Promise<void> {
  await commit
    .updateTable('qrOrders')
    .set(cancellation(now))
    .where('invoiceId', '=', invoiceId)
    .where('status', '=', 'open')
    .where('expiresAt', '>', now)
    .execute();
}

/** Due work then tells the acquirer, as soon as nobody holds a claim on the order. */
function cancellation(now: Date): OrderChange {
  return { status: 'cancelled', nextCheckAt: sql`coalesce(claimed_until, ${now})` };
}

/** Gives up the claim on an order. One that was cancelled under the claim is due at once, to tell the acquirer. */
export async function releaseOrder(
  { db, clock }: Services,
  claimed: QrOrderRow,
  nextCheckAt: Date | null,
): Promise<void> {
  const current = await readOrder(db, claimed.id);
  const cancelledMeanwhile = current.status === 'cancelled' && claimed.status !== 'cancelled';
  await release(db, 'qrOrders', claimed.id, cancelledMeanwhile ? clock.now() : nextCheckAt);
}
