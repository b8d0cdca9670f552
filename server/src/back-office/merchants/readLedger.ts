import { sql, type Selectable } from 'kysely';
import type { Database } from '../../db/database';
import type { TransactionRow, TransfersTable } from '../../db/tables/ledger';
import { PAGE_LIMIT, toPage, type Paged } from '../../db/paging';
import { writeTimeCursor, type TimeCursor } from '../../db/timeCursor';

export type LedgerLine = Selectable<TransfersTable> & Pick<TransactionRow, 'type' | 'rrn' | 'reference' | 'saleId'>;

/** A merchant's transfers, newest first. */
export async function readLedger(db: Database, merchantId: string, after?: TimeCursor): Promise<Paged<LedgerLine>> {
  let query = db
    .selectFrom('transfers')
    .innerJoin('transactions', 'transactions.id', 'transfers.transactionId')
    .selectAll('transfers')
    .select(['transactions.type', 'transactions.rrn', 'transactions.reference', 'transactions.saleId'])
    .where('transfers.merchantId', '=', merchantId)
    .orderBy('transfers.createdAt', 'desc')
    .orderBy('transfers.sequence', 'desc');
  if (after)
    query = query.where(sql<boolean>`(transfers.created_at, transfers.sequence) < (${after.time}, ${after.key})`);

  return toPage(await query.limit(PAGE_LIMIT).execute(), (line) => writeTimeCursor(line.createdAt, line.sequence));
}
