import type { QrOrder } from '@qris/core/api/qrOrders';
import { formatRupiah } from '@qris/core/rules/rupiah';

/** What has been given back, or is on its way back, no longer counts towards the order. */
export function keptPayments(order: QrOrder): QrOrder['payments'] {
  return order.payments.filter((payment) => payment.refund === undefined);
}

export function receivedFor(order: QrOrder): number {
  return keptPayments(order).reduce((total, payment) => total + payment.gross, 0);
}

/** What arrived and what was asked for, ready to go into a sentence. */
export function amountsOf(order: QrOrder): { received: string; amount: string } {
  return { received: formatRupiah(receivedFor(order)), amount: formatRupiah(order.amount) };
}
