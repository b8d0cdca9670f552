import type { Commit } from '../../db/database';
import { lockMerchant } from '../../db/withMerchantLock';
import { endTopup } from './endTopup';
import { readTopup } from './topups';

/** For the operator, when the biller has taken back a top-up that it had called a success. */
export async function refundReversedTopup(commit: Commit, id: string, failReason: string, now: Date): Promise<void> {
  const { merchantId } = await readTopup(commit, id);
  await lockMerchant(commit, merchantId);

  const topup = await readTopup(commit, id);
  if (topup.status === 'success')
    await endTopup(commit, topup, { status: 'failed', failReason, serialOrToken: null }, now);
}
