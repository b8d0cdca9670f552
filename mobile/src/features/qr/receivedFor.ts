import type { QrOrder } from '@qris/core/api/qrOrders';

export function receivedFor(order: QrOrder): number {
  return order.payments.reduce((total, payment) => total + payment.gross, 0);
}
