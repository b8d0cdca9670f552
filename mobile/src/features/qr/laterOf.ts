import type { QrOrder } from '@qris/core/api/qrOrders';

type Progress = { status: QrOrder['status']; payments: unknown[] };

const stages: Record<QrOrder['status'], number> = { open: 0, expired: 1, cancelled: 1, paid: 2 };

/** Replies overtake each other on a bad signal. An order only moves forward, so one that seems to go back is old news. */
export function laterOf<Order extends Progress>(shown: Order | undefined, arrived: Order): Order {
  if (shown === undefined) return arrived;
  const isOldNews = stages[arrived.status] < stages[shown.status] || arrived.payments.length < shown.payments.length;
  return isOldNews ? shown : arrived;
}
