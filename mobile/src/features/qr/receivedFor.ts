import type { QrOrder } from '@qris/core/api/qrOrders';
import { formatRupiah } from '@qris/core/rules/rupiah';

export function receivedFor(order: QrOrder): number {
  return order.payments.reduce((total, payment) => total + payment.gross, 0);
}

/** What arrived and what was asked for, ready to go into a sentence. */
export function amountsOf(order: QrOrder): { received: string; amount: string } {
  return { received: formatRupiah(receivedFor(order)), amount: formatRupiah(order.amount) };
}
