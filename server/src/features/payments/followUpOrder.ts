import dayjs from 'dayjs';
import type { QrOrderRow } from '../../db/tables/payments';
import { followUpDue } from '../../due-work/claims';
import type { AcquirerOrder } from '../../ports/PaymentGateway';
import type { Services } from '../../services';
import { changeOrderIf, readOrder, releaseOrder, statusAt } from '../qr-orders/orders';
import { prepareCode } from '../qr-orders/prepareCode';
import { nextPollAt } from '../qr-orders/schedule';
import { recordPayments } from './recordPayments';

/** A payment begun just before the deadline can settle after it. */
const SETTLING_MINUTES = 5;

/** The acquirer's word on whether an order was paid in full. */
type Answer = 'paid' | 'unpaid' | 'unknown';
/** `final` when the acquirer will have nothing more to say. */
type Finding = { answer: Answer; final: boolean };

export function followUpDueOrders(services: Services): Promise<boolean> {
  return followUpDue(services, 'qrOrders', (id) => followUpOrder(services, id));
}

/** Takes a claimed order's next step with the acquirer, and releases it. */
export async function followUpOrder(services: Services, id: string): Promise<Answer> {
  const { db, clock } = services;
  const order = await readOrder(db, id);
  if (statusAt(order, clock.now()) === 'open' && order.payload === null) {
    return (await prepareCode(services, order)) ? 'unpaid' : 'unknown';
  }

  const { answer, final } = await askAcquirer(services, order);
  await releaseOrder(services, order, final ? null : nextPollAt(order, clock.now()));
  return answer;
}

async function askAcquirer(services: Services, order: QrOrderRow): Promise<Finding> {
  if (order.status === 'paid') return { answer: 'paid', final: true };
  if (services.clock.now() >= order.expiresAt) return closeAtDeadline(services, order);
  if (order.status === 'cancelled') return withdrawCode(services, order);
  return { answer: await poll(services, order), final: false };
}

async function closeAtDeadline(services: Services, order: QrOrderRow): Promise<Finding> {
  if (order.status === 'open') await changeOrderIf(services, order, ['expired'], { status: 'expired' });

  const hasSettled = dayjs(services.clock.now()).diff(order.expiresAt, 'minutes') >= SETTLING_MINUTES;
  const answer = await poll(services, order);
  if (answer === 'unpaid') await confirmUnpaid(services, order);
  return { answer, final: hasSettled && answer !== 'unknown' };
}

async function withdrawCode(services: Services, order: QrOrderRow): Promise<Finding> {
  const outcome = await services.gateway.cancelQr(toAcquirerOrder(order));
  const neverShown = order.payload === null;
  if (outcome.kind === 'succeeded' || (outcome.kind === 'refused' && neverShown)) {
    await confirmUnpaid(services, order);
    return { answer: 'unpaid', final: true };
  }
  // The code may have been paid, and may still be payable, so it is watched until its deadline.
  return { answer: await poll(services, order), final: false };
}

/** Asks about the order, and records any money that has arrived for it. */
async function poll(services: Services, order: QrOrderRow): Promise<Answer> {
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

function toAcquirerOrder({ reference, amount, acquirerMerchantId, acquirerReference }: QrOrderRow): AcquirerOrder {
  return { orderReference: reference, amount, acquirerMerchantId, acquirerReference };
}
