import type { Commit } from '../../db/database';
import { Refusal } from '../../Refusal';
import { endOutgoing, lockOutgoing } from '../outgoing/endOutgoing';
import { payoutChannel } from './payoutChannel';

/** For a withdrawal that an operator completed, and the provider then failed. */
export async function refundCompletedWithdrawal(
  commit: Commit,
  id: string,
  failReason: string,
  now: Date,
): Promise<void> {
  const withdrawal = await lockOutgoing(commit, payoutChannel, id);
  if (withdrawal.status !== 'completed') throw new Refusal('invalid_request', { message: 'It is not completed' });
  await endOutgoing(commit, payoutChannel, withdrawal, { status: 'failed', failReason }, now);
}
