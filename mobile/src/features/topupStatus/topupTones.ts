import type { Topup } from '@qris/core/api/topups';
import type { OutcomeTone } from '../../ui/Outcome';

export const topupTones: Record<Topup['status'], OutcomeTone> = {
  pending: 'waiting',
  success: 'paid',
  failed: 'failed',
};
