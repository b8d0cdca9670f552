import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { sql } from 'kysely';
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

  const profit = topup.sellPrice - topup.cost;
  if (ending.status === 'success') await addToDailyProfit(commit, topup, profit);
  else if (topup.status === 'success') await addToDailyProfit(commit, topup, -profit);
}

async function addToDailyProfit(commit: Commit, topup: TopupRow, profit: number): Promise<void> {
  await sql`
    insert into daily_topup_profits as profits values (${topup.merchantId}, ${jakartaDay(topup.createdAt)}, ${profit})
    on conflict (merchant_id, day) do update set profit = profits.profit + excluded.profit`.execute(commit);
}
