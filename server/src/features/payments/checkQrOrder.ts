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
  const claimed = await claimWhenFree(services, 'qrOrders', id);
  const answer = claimed ? await followUpOrder(services, id) : 'unknown';

  const order = await getQrOrder(services, member, id);
  if (order.status === 'paid' || answer === 'unpaid') return order;
  // Paid at the acquirer and not here: the payment became a case.
  throw new Refusal(answer === 'paid' ? 'payment_under_review' : 'provider_unreachable');
}
