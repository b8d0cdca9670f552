import type { Movement, Statement, StatementQuery } from '@qris/core/api/reports';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../db/database';
import { inSnapshot } from '../../db/inSnapshot';
import { PAGE_LIMIT, toPage } from '../../db/paging';
import type { TransfersTable } from '../../db/tables/ledger';
import { fromCursor, isWithin, spanOfDays, toCursor, type Span } from '../../db/timeSpan';
import { toTransaction } from '../../ledger/transactionView';
import { balanceChange } from '../../ledger/transfersFor';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';

type TransferRow = Selectable<TransfersTable>;

export function getStatement({ db }: Services, { merchantId }: Member, query: StatementQuery): Promise<Statement> {
  const { after, before } = spanOfDays(query);
  const pageSpan = { after: query.cursor ? fromCursor(query.cursor) : after, before };

  return inSnapshot(db, async (snapshot) => {
    const { rows, nextCursor } = toPage(await findTransfers(snapshot, merchantId, pageSpan), toCursor);
    return {
      openingBalance: after ? await lastBalance(snapshot, merchantId, { before: after }) : 0,
      closingBalance: await lastBalance(snapshot, merchantId, { before }),
      items: await toMovements(snapshot, rows),
      nextCursor,
    };
  });
}

function findTransfers(db: Database, merchantId: string, span: Span): Promise<TransferRow[]> {
  return db
    .selectFrom('transfers')
    .selectAll()
    .where('merchantId', '=', merchantId)
    .where(isWithin(span))
    .where((row) => row('fromAccount', '=', 'merchant').or('toAccount', '=', 'merchant'))
    .orderBy('createdAt')
    .orderBy('sequence')
    .limit(PAGE_LIMIT)
    .execute();
}

async function lastBalance(db: Database, merchantId: string, span: Span): Promise<number> {
  const last = await db
    .selectFrom('transfers')
    .select('balanceAfter')
    .where('merchantId', '=', merchantId)
    .where(isWithin(span))
    .orderBy('createdAt', 'desc')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last ? last.balanceAfter : 0; // A shop opens with nothing.
}

async function toMovements(db: Database, transfers: TransferRow[]): Promise<Movement[]> {
  const ids = transfers.map((transfer) => transfer.transactionId);
  const transactions = await db
    .selectFrom('transactions')
    .selectAll()
    .where(sql<boolean>`id = any(${ids})`)
    .execute();

  return transfers.map((transfer) => {
    const transaction = transactions.find(({ id }) => id === transfer.transactionId);
    if (!transaction) throw new Error(`Transfer ${transfer.sequence} has no transaction`);
    const amount = balanceChange(transfer);
    return {
      id: String(transfer.sequence),
      createdAt: transfer.createdAt.toISOString(),
      amount,
      balanceAfter: transfer.balanceAfter,
      isReturn: transaction.status === 'failed' && amount > 0,
      transaction: toTransaction(transaction, 'owner'),
    };
  });
}
