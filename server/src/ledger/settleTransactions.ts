import { writeTogether } from '../db/bulk';
import type { Commit } from '../db/database';
import { insertEvents } from '../events/appendEvents';
import { eventFor } from './postTransactions';
import { transfersFor, type Transfer } from './transfersFor';
import { addToDailyTotals, moveMoney, takeFromDailyTotals } from './writes';

/**
 * Ends transactions of money out, which were debited when they were posted. Failing one returns its money by opposite
 * transfers. Failure is final, so money returns at most once. The commit must hold the merchant's lock.
 */
export async function settleTransactions(
  commit: Commit,
  ids: string[],
  status: 'success' | 'failed',
  now: Date,
): Promise<void> {
  const before = await commit
    .selectFrom('transactions')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('sequence')
    .execute();
  for (const transaction of before) {
    if (transaction.status === 'failed' || transaction.status === status) {
      throw new Error(`Transaction ${transaction.id} can't go from ${transaction.status} to ${status}`);
    }
    // A provider can take back what it had called a success.
    if (transaction.status === 'success') await takeFromDailyTotals(transaction).execute(commit);
  }

  const settled = before.map((transaction) => ({ ...transaction, status }));
  const returns = status === 'failed' ? settled.flatMap(transfersFor).map(opposite) : [];
  await commit.updateTable('transactions').set({ status }).where('id', 'in', ids).execute();
  await writeTogether(commit, [
    ...moveMoney(returns, now),
    addToDailyTotals(settled),
    insertEvents(settled.map(eventFor)),
  ]);
}

function opposite(transfer: Transfer): Transfer {
  return { ...transfer, fromAccount: transfer.toAccount, toAccount: transfer.fromAccount };
}
