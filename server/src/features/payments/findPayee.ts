import type { QrOrderRow } from '../../db/tables/payments';
import type { MerchantRow } from '../../db/tables/people';
import type { Payment } from '../../ports/PaymentGateway';

export type Payee = Pick<MerchantRow, 'id' | 'nmid' | 'acquirerMerchantId' | 'rateBasisPoints' | 'rateFreeUpTo'>;
export type KnownOrder = Pick<QrOrderRow, 'id' | 'reference' | 'merchantId'>;

/** A payment with whom it is for or, when nobody can be credited, the reason. */
export type Arrival = { payment: Payment; orderId: string | null } & (
  { payee: Payee } | { payee: null; reason: 'unknown_merchant' | 'other_merchants_order' }
);

/** Decides whose money a payment is. Orders are matched by reference, never by amount. */
export function findPayee(payment: Payment, merchants: Payee[], orders: KnownOrder[]): Arrival {
  const order = orders.find(({ reference }) => reference === payment.orderReference);
  const orderId = order?.id ?? null;
  const payee = merchants.find((merchant) => isNamed(merchant, payment, order));

  if (!payee) return { payment, orderId, payee: null, reason: 'unknown_merchant' };
  if (order && order.merchantId !== payee.id) return { payment, orderId, payee: null, reason: 'other_merchants_order' };
  return { payment, orderId, payee };
}

function isNamed(merchant: Payee, payment: Payment, order: KnownOrder | undefined): boolean {
  if (payment.nmid !== null) return merchant.nmid === payment.nmid;
  if (payment.acquirerMerchantId !== null) return merchant.acquirerMerchantId === payment.acquirerMerchantId;
  return merchant.id === order?.merchantId;
}
