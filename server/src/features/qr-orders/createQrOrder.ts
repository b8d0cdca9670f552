import type { QrOrder, QrOrderRequest } from '@qris/core/api/qrOrders';
import type { QrOrderRow } from '../../db/tables/payments';
import { withMerchantLock } from '../../db/withMerchantLock';
import { isRetry } from '../../isRetry';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { requireActive } from '../merchant/merchant';
import { getQrOrder } from './getQrOrder';
import { insertOrder } from './insertOrder';
import { findOrder } from './orders';
import { prepareCode } from './prepareCode';

export async function createQrOrder(services: Services, member: Member, request: QrOrderRequest): Promise<QrOrder> {
  const newOrder = await storeOrder(services, member, request);
  if (newOrder) await prepareCode(services, newOrder);

  const order = await getQrOrder(services, member, request.id);
  if (order.refusalMessage !== null) throw new Refusal('provider_refused', { message: order.refusalMessage });
  return order;
}

/** Null when an earlier try of the same request stored it. */
function storeOrder({ db, clock }: Services, member: Member, request: QrOrderRequest): Promise<QrOrderRow | null> {
  const content = { id: request.id, amount: request.amount, note: request.note || null };
  return withMerchantLock(db, member.merchantId, async (commit, merchant) => {
    if (isRetry(await findOrder(commit, request.id), { ...content, merchantId: merchant.id })) return null;
    return insertOrder(commit, requireActive(merchant), { ...content, createdBy: member.uid }, clock.now());
  });
}
