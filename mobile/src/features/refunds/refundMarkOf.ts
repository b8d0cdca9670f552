import type { Transaction } from '@qris/core/api/transactions';
import type { TFunction } from 'i18next';
import type { Tone } from '../../ui/theme';

/** What a sale or payment is marked with, in place of Paid, once its refund has begun. */
export function refundMarkOf(t: TFunction, { type, refund }: Transaction): { tone: Tone; label: string } | null {
  if (refund === undefined) return null;
  const stage = type === 'cash_in' ? 'voided' : refund.status;
  return { tone: stage === 'pending' ? 'waiting' : 'neutral', label: t(`refunds.stage.${stage}`) };
}
