import type { Movement, Statement, StatementQuery } from '@qris/core/api/reports';
import type { TransactionType } from '@qris/core/api/transactions';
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
import { isDayWithin } from './isDayWithin';

type TransferRow = Selectable<TransfersTable>;

export function getStatement({ db }: Services, { merchantId }: Member, query: StatementQuery): Promise<Statement> {
  const { after, before } = spanOfDays(query);
  const pageSpan = { after, before: query.cursor ? fromCursor(query.cursor) : before };

  return inSnapshot(db, async (snapshot) => {
    const { rows, nextCursor } = toPage(await findTransfers(snapshot, merchantId, pageSpan), toCursor);
    const openingBalance = after ? await lastBalance(snapshot, merchantId, { before: after }) : 0;
    const closingBalance = await lastBalance(snapshot, merchantId, { before });
    return {
      openingBalance,
      changes: await explainChange(snapshot, merchantId, query, closingBalance - openingBalance),
      closingBalance,
      items: await toMovements(snapshot, rows),
      nextCursor,
    };
  });
}

/** Whatever money out doesn't explain came from payments. Finding them so spares each payment another write. */
async function explainChange(
  db: Database,
  merchantId: string,
  range: StatementQuery,
  change: number,
): Promise<Statement['changes']> {
  const { rows } = await sql<{ type: TransactionType; taken: number; returned: number }>`
    select type, sum(taken) as taken, sum(returned) as returned
    from daily_money_out
    where merchant_id = ${merchantId} and ${isDayWithin(range)}
    group by type`.execute(db);

  function changeBy(type: TransactionType): number {
    const sums = rows.find((row) => row.type === type);
    return sums ? -sums.taken : 0;
  }

  const taken = rows.reduce((sum, row) => sum + row.taken, 0);
  const returns = rows.reduce((sum, row) => sum + row.returned, 0);
  return {
    payments: change + taken - returns,
    returns,
    withdrawals: changeBy('withdrawal'),
    fees: changeBy('fee'),
    topups: changeBy('topup'),
    refunds: changeBy('refund'),
  };
}

function findTransfers(db: Database, merchantId: string, span: Span): Promise<TransferRow[]> {
  return db
    .selectFrom('transfers')
    .selectAll()
    .where('merchantId', '=', merchantId)
    .where(isWithin(span))
    .where((row) => row('fromAccount', '=', 'merchant').or('toAccount', '=', 'merchant'))
    .orderBy('createdAt', 'desc')
    .orderBy('sequence', 'desc')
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
