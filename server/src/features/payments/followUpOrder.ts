import type { QrOrderRow } from '../../db/tables/payments';
import { followUpDue, release } from '../../due-work/claims';
import type { AcquirerOrder } from '../../ports/PaymentGateway';
import type { Services } from '../../services';
import { changeOrderIf, readOrder, statusAt } from '../qr-orders/orders';
import { prepareCode } from '../qr-orders/prepareCode';
import { nextPollAt } from '../qr-orders/schedule';
import { recordPayments } from './recordPayments';

/** `final` means that the acquirer will have nothing more to say about the order. */
type Answer = 'final' | 'for_now' | 'none';

export function followUpDueOrders(services: Services): Promise<boolean> {
  return followUpDue(services, 'qrOrders', (id) => followUpOrder(services, id));
}

/** Takes a claimed order's next step with the acquirer, and releases it. Returns whether the acquirer answered. */
export async function followUpOrder(services: Services, id: string): Promise<boolean> {
  const { db, clock } = services;
  const order = await readOrder(db, id);
  if (statusAt(order, clock.now()) === 'open' && order.payload === null) return prepareCode(services, order);

  const answer = await askAcquirer(services, order);
  await release(db, 'qrOrders', id, answer === 'final' ? null : nextPollAt(order, clock.now()));
  return answer !== 'none';
}

async function askAcquirer(services: Services, order: QrOrderRow): Promise<Answer> {
  if (order.status === 'paid') return 'final';
  if (services.clock.now() >= order.expiresAt) return closeAtDeadline(services, order);
  if (order.status === 'cancelled') return withdrawCode(services, order);
  return (await poll(services, order)) === 'unknown' ? 'none' : 'for_now';
}

async function closeAtDeadline(services: Services, order: QrOrderRow): Promise<Answer> {
  if (order.status === 'open') await changeOrderIf(services, order, ['expired'], { status: 'expired' });

  const found = await poll(services, order);
  if (found === 'unknown') return 'none';
  if (found === 'unpaid') await confirmUnpaid(services, order);
  return 'final';
}

async function withdrawCode(services: Services, order: QrOrderRow): Promise<Answer> {
  const outcome = await services.gateway.cancelQr(toAcquirerOrder(order));
  if (outcome.kind === 'succeeded') {
    await confirmUnpaid(services, order);
    return 'final';
  }

  // The code may have been paid, and may still be payable, so it is watched until its deadline.
  const found = await poll(services, order);
  if (found === 'unknown') return 'none';
  if (found === 'unpaid' && outcome.kind === 'refused') await confirmUnpaid(services, order);
  return 'for_now';
}

/** Asks whether the order was paid in full, and records any money that has arrived for it. */
async function poll(services: Services, order: QrOrderRow): Promise<'paid' | 'unpaid' | 'unknown'> {
  const outcome = await services.gateway.queryQr(toAcquirerOrder(order));
  if (outcome.kind !== 'succeeded') return 'unknown';
  if (outcome.value.state === 'unpaid') return 'unpaid';

  const { payment } = outcome.value;
  await recordPayments(services, [payment]);
  return payment.amount >= order.amount ? 'paid' : 'unpaid';
}

async function confirmUnpaid(services: Services, order: QrOrderRow): Promise<void> {
  if (!order.confirmedUnpaid) await changeOrderIf(services, order, ['expired', 'cancelled'], { confirmedUnpaid: true });
}

function toAcquirerOrder({ reference, acquirerMerchantId, acquirerReference }: QrOrderRow): AcquirerOrder {
  return { orderReference: reference, acquirerMerchantId, acquirerReference };
}
