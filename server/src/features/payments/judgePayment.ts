import type { QrOrder } from '@qris/core/api/qrOrders';
import type { Oddity } from '@qris/core/api/transactions';

/** `paidElsewhere` when what the order is for has been paid some other way, such as by a later charge of its cart. */
type Order = Pick<QrOrder, 'amount' | 'status'> & { paidElsewhere: boolean };
type Verdict = { paysOrder: boolean; oddities: Oddity[] };

/** What money that arrived for an order means for it. The money itself is credited whatever the answer. */
export function judgePayment(amount: number, order: Order): Verdict {
  if (order.status === 'paid') return { paysOrder: false, oddities: ['extra'] };

  const paysOrder = amount >= order.amount;
  if (order.paidElsewhere) return { paysOrder, oddities: ['extra'] };

  const oddities: Oddity[] = [];
  if (order.status !== 'open') oddities.push('late');
  if (amount < order.amount) oddities.push('underpaid');
  if (amount > order.amount) oddities.push('overpaid');
  return { paysOrder, oddities };
}
