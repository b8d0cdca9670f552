import type { Withdrawal } from '@qris/core/api/withdrawals';
import type { OutcomeTone } from '../../ui/Outcome';

export const withdrawalTones: Record<Withdrawal['status'], OutcomeTone> = {
  requested: 'waiting',
  processing: 'waiting',
  completed: 'paid',
  failed: 'failed',
};
