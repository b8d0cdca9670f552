import type { Transaction } from '@qris/core/api/transactions';
import type { TFunction } from 'i18next';
import { refundMethodOf } from '../refunds/refundMethodOf';

export function typeNameOf(t: TFunction, transaction: Transaction): string {
  const { type } = transaction;
  return type === 'refund' ? t(`refunds.${refundMethodOf(transaction)}.name`) : t(`transactions.type.${type}`);
}
