import type { List } from '@qris/core/api/fields';
import type { Transaction, TransactionQuery } from '@qris/core/api/transactions';
import { PAGE_LIMIT, toPage } from '../../db/paging';
import { fromCursor, spanOfDays, toCursor } from '../../db/timeSpan';
import { latestTransactions, searchTransactions } from '../../ledger/findTransactions';
import { toTransaction } from '../../ledger/transactionView';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { typesMatching } from './typesMatching';

export async function listTransactions(
  { db }: Services,
  { merchantId, role }: Member,
  query: TransactionQuery,
): Promise<List<Transaction>> {
  const scope = { merchantId, types: typesMatching(role, query), ...spanOfDays(query) };
  if (query.cursor) scope.before = fromCursor(query.cursor);

  const found = query.search
    ? await searchTransactions(db, scope, query.search, PAGE_LIMIT)
    : await latestTransactions(db, scope, PAGE_LIMIT);
  const { rows, nextCursor } = toPage(found, toCursor);
  return { items: rows.map((row) => toTransaction(row, role)), nextCursor };
}
