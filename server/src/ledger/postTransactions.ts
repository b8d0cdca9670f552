import { QRIS_TYPES } from '@qris/core/api/transactions';
import { writeTogether } from '../db/bulk';
import type { Commit } from '../db/database';
import type { TransactionRow } from '../db/tables/ledger';
import { insertEvents, type NewEvent } from '../events/appendEvents';
import { shownType, toTransaction } from './transactionView';
import { transfersFor } from './transfersFor';
import { addToDailyTotals, insertTransactions, moveMoney } from './writes';

/**
 * Books transactions with all that follows from them: transfers, balances, daily totals and events.
 * The commit must hold the lock of every merchant named.
 */
export async function postTransactions(commit: Commit, transactions: TransactionRow[], now: Date): Promise<void> {
  if (transactions.length === 0) return;
  await writeTogether(commit, [
    insertTransactions(transactions),
    ...moveMoney(transactions.flatMap(transfersFor), now),
    addToDailyTotals(transactions),
    insertEvents(transactions.map(eventFor)),
  ]);
}

export function eventFor(row: TransactionRow): NewEvent {
  const type = QRIS_TYPES.includes(shownType(row.type)) ? 'payment' : 'transaction';
  return { merchantId: row.merchantId, body: { type, transaction: toTransaction(row, 'owner') } };
}
