import type { Commit } from '../../db/database';
import type { TopupRow } from '../../db/tables/topups';
import { settleTransactions } from '../../ledger/settleTransactions';

type Ending = { status: 'success' | 'failed' } & Partial<Pick<TopupRow, 'serialOrToken' | 'failReason'>>;

/** A failure refunds the cost. The commit must hold the merchant's lock. */
export async function endTopup(commit: Commit, topup: TopupRow, ending: Ending, now: Date): Promise<void> {
  await commit
    .updateTable('topups')
    .set({ ...ending, nextCheckAt: null })
    .where('id', '=', topup.id)
    .execute();
  await settleTransactions(commit, [topup.transactionId], ending.status, now);
}
