import { z } from 'zod';
import type { Clock } from '../../server/src/ports/Clock';
import type { Collection, Memory } from './Memory';
import { standInNoticeSchema, type StandInNotice } from './standInNotice';

const bookedMerchantSchema = z.object({
  acquirerMerchantId: z.string(),
  nmid: z.string(),
  name: z.string(),
  city: z.string(),
  postalCode: z.string(),
  mcc: z.string(),
});
export type BookedMerchant = z.infer<typeof bookedMerchantSchema>;

const bookedOrderSchema = z.object({
  orderReference: z.string(),
  acquirerReference: z.string(),
  nmid: z.string(),
  merchantName: z.string(),
  amount: z.int(),
  payload: z.string(),
  expiresAt: z.string(),
  cancelled: z.boolean(),
  /** The RRN of the payment that settled it. */
  paidBy: z.string().nullable(),
  /** The RRN of the latest payment that fell short. */
  underpaidBy: z.string().optional(),
});
export type BookedOrder = z.infer<typeof bookedOrderSchema>;

export type OrderState = 'open' | 'paid' | 'cancelled' | 'expired';

/** What the fake acquirer knows. It shares nothing with the server's tables, so the two can disagree, as in life. */
export class AcquirerBooks {
  readonly merchants: Collection<BookedMerchant>;
  readonly orders: Collection<BookedOrder>;
  readonly payments: Collection<StandInNotice>;
  private readonly clock: Clock;

  constructor(clock: Clock, memory: Memory) {
    this.clock = clock;
    this.merchants = memory.collection('acquirer.merchants', bookedMerchantSchema);
    this.orders = memory.collection('acquirer.orders', bookedOrderSchema);
    this.payments = memory.collection('acquirer.payments', standInNoticeSchema);
  }

  stateOf(order: BookedOrder): OrderState {
    if (order.paidBy !== null) return 'paid';
    if (order.cancelled) return 'cancelled';
    return this.clock.now() < new Date(order.expiresAt) ? 'open' : 'expired';
  }

  /** The orders that can be paid now, newest first. */
  openOrders(): BookedOrder[] {
    return this.latestOrders().filter((order) => this.stateOf(order) === 'open');
  }

  closedOrders(): BookedOrder[] {
    return this.latestOrders().filter((order) => this.stateOf(order) !== 'open');
  }

  latestPayments(): StandInNotice[] {
    return [...this.payments.values()].sort((first, second) => Date.parse(second.paidAt) - Date.parse(first.paidAt));
  }

  /** Books a payment once, by its RRN. The first that covers an order's amount settles the order. */
  addPayment(payment: StandInNotice): void {
    if (this.payments.get(payment.rrn) !== undefined) return;
    this.payments.set(payment.rrn, payment);

    const order = this.orders.get(payment.orderRef ?? '');
    if (order?.paidBy !== null || order.nmid !== payment.nmid) return;
    const change = payment.amount >= order.amount ? { paidBy: payment.rrn } : { underpaidBy: payment.rrn };
    this.orders.set(order.orderReference, { ...order, ...change });
  }

  paymentFor(orderReference: string): StandInNotice | undefined {
    const order = this.orders.get(orderReference);
    const rrn = order?.paidBy ?? order?.underpaidBy;
    return rrn === undefined ? undefined : this.payments.get(rrn);
  }

  private latestOrders(): BookedOrder[] {
    return [...this.orders.values()].sort(
      (first, second) => Date.parse(second.expiresAt) - Date.parse(first.expiresAt),
    );
  }
}
