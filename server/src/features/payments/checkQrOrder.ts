import type { QrOrder } from '@qris/core/api/qrOrders';
import { claimWhenFree } from '../../due-work/claims';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { getQrOrder } from '../qr-orders/getQrOrder';
import { readOwnOrder } from '../qr-orders/orders';
import { followUpOrder } from './followUpOrder';

/** An order comes back unpaid only if the acquirer has just said so. */
export async function checkQrOrder(services: Services, member: Member, id: string): Promise<QrOrder> {
  await readOwnOrder(services.db, member, id);
  const answered = (await claimWhenFree(services, 'qrOrders', id)) && (await followUpOrder(services, id));

  const order = await getQrOrder(services, member, id);
  if (!answered && order.status !== 'paid') throw new Refusal('provider_unreachable');
  return order;
}
