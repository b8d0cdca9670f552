import type { Refund } from '@qris/core/api/refunds';
import type { Transaction } from '@qris/core/api/transactions';

/** Cash is voided and QRIS is refunded, and the words differ throughout. It takes a payment or its `refund` row. */
export function refundMethodOf({ type, refundMethod }: Transaction): Refund['method'] {
  return refundMethod ?? (type === 'cash_in' ? 'cash' : 'qris');
}
