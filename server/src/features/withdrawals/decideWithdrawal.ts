import type { Commit } from '../../db/database';
import { lockMerchant } from '../../db/withMerchantLock';
import { Refusal } from '../../Refusal';
import { endWithdrawal, type Ending } from './endWithdrawal';
import { findWithdrawal, hasEnded, lockWithdrawal } from './withdrawals';

/** An operator's word on a payout for which the provider gives no result. */
export async function decideWithdrawal(commit: Commit, id: string, ending: Ending, now: Date): Promise<void> {
  const found = await findWithdrawal(commit, id);
  if (!found) throw new Refusal('not_found');
  await lockMerchant(commit, found.merchantId);
  const withdrawal = await lockWithdrawal(commit, id);

  if (hasEnded(withdrawal)) {
    throw new Refusal('invalid_request', { message: `This withdrawal has already ${withdrawal.status}` });
  }
  // The call under way may be the one that pays it, which must not coincide with a refund.
  if (withdrawal.claimedUntil && now < withdrawal.claimedUntil) {
    throw new Refusal('invalid_request', {
      message: 'The provider is being asked about it now. Try again in a minute.',
    });
  }
  await endWithdrawal(commit, withdrawal, ending, now);
}
