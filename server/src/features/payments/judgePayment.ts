import type { QrOrder } from '@qris/core/api/qrOrders';
import type { Oddity } from '@qris/core/api/transactions';

/** `isOwed` is false once the order's cart was paid by another charge, or its invoice has closed. */
type Order = Pick<QrOrder, 'amount' | 'status'> & { isOwed: boolean };
type Verdict = { paysOrder: boolean; oddities: Oddity[] };

/** What money that arrived for an order means for it. The money itself is credited whatever the answer. */
export function judgePayment(amount: number, order: Order): Verdict {
  if (order.status === 'paid') return { paysOrder: false, oddities: ['extra'] };

  const oddities: Oddity[] = [];
  if (!order.isOwed) oddities.push('extra');
  else if (order.status !== 'open') oddities.push('late');
  if (amount < order.amount) oddities.push('underpaid');
  if (amount > order.amount) oddities.push('overpaid');
  return { paysOrder: amount >= order.amount, oddities };
}
