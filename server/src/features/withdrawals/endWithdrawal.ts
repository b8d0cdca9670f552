import type { Commit } from '../../db/database';
import type { WithdrawalRow } from '../../db/tables/withdrawals';
import { settleTransactions } from '../../ledger/settleTransactions';

export type Ending = { status: 'completed' } | { status: 'failed'; failReason: string };

/** A failure returns the amount and the fee. The commit must hold the merchant's lock. */
export async function endWithdrawal(
  commit: Commit,
  withdrawal: WithdrawalRow,
  ending: Ending,
  now: Date,
): Promise<void> {
  await commit
    .updateTable('withdrawals')
    .set({ ...ending, nextCheckAt: null, claimedUntil: null })
    .where('id', '=', withdrawal.id)
    .execute();
  await settleTransactions(commit, withdrawal.transactionIds, ending.status === 'failed' ? 'failed' : 'success', now);
}
