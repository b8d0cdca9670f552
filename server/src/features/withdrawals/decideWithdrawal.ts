import type { Commit } from '../../db/database';
import type { WithdrawalRow } from '../../db/tables/withdrawals';
import { lockMerchant } from '../../db/withMerchantLock';
import { release } from '../../due-work/claims';
import { Refusal } from '../../Refusal';
import { endWithdrawal, type Ending } from './endWithdrawal';
import { findWithdrawal, hasEnded, lockWithdrawal } from './withdrawals';

/** An operator's word on a payout for which the provider gives no result. Polling goes on, to check it. */
export async function decideWithdrawal(commit: Commit, id: string, ending: Ending, now: Date): Promise<void> {
  const withdrawal = await lockWithMerchant(commit, id);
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
  await release(commit, 'withdrawals', id, now);
}

/** For a withdrawal that an operator completed, and the provider then failed. */
export async function refundCompletedWithdrawal(
  commit: Commit,
  id: string,
  failReason: string,
  now: Date,
): Promise<void> {
  const withdrawal = await lockWithMerchant(commit, id);
  if (withdrawal.status !== 'completed') throw new Refusal('invalid_request', { message: 'It is not completed' });
  await endWithdrawal(commit, withdrawal, { status: 'failed', failReason }, now);
}

async function lockWithMerchant(commit: Commit, id: string): Promise<WithdrawalRow> {
  const found = await findWithdrawal(commit, id);
  if (!found) throw new Refusal('not_found');
  await lockMerchant(commit, found.merchantId);
  return lockWithdrawal(commit, id);
}
