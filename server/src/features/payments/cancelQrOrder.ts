import type { QrOrder } from '@qris/core/api/qrOrders';
import { claimWhenFree } from '../../due-work/claims';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { getQrOrder } from '../qr-orders/getQrOrder';
import { changeOrderIf, readOwnOrder } from '../qr-orders/orders';
import { followUpOrder } from './followUpOrder';

/** The order is cancelled here first. If the acquirer can't be told now, due work tells it later. */
export async function cancelQrOrder(services: Services, member: Member, id: string): Promise<QrOrder> {
  const order = await readOwnOrder(services.db, member, id);
  await changeOrderIf(services, order, ['open'], { status: 'cancelled' });
  if (!order.confirmedUnpaid && (await claimWhenFree(services, 'qrOrders', id))) await followUpOrder(services, id);
  return getQrOrder(services, member, id);
}
