import type { Commit } from '../db/database';
import type { TransactionRow } from '../db/tables/ledger';

type Mark = Required<Pick<TransactionRow, 'refundId' | 'refundStatus'>>;

/** Notes on a sale or payment how its refund stands. The refund's own row moves the money and tells the phones. */
export function markRefund(commit: Commit, transactionId: string, mark: Mark): Promise<TransactionRow> {
  return commit
    .updateTable('transactions')
    .set(mark)
    .where('id', '=', transactionId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
