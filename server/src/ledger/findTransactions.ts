import { MIN_REFERENCE_ENDING } from '@qris/core/api/transactions';
import { parseRupiah } from '@qris/core/rules/rupiah';
import { withoutSeparators } from '@qris/core/rules/identity';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database } from '../db/database';
import type { StoredType, TransactionsTable } from '../db/tables/ledger';
import { isWithin, type Span } from '../db/timeSpan';

type FoundTransaction = Selectable<TransactionsTable>;
type Scope = Span & { merchantId: string; types: readonly StoredType[] };

/** As the index of endings spells it. */
const REFERENCE = sql`reference_of(coalesce(rrn, reference), sale_id)`;
const NEWEST_FIRST = sql`order by created_at desc, sequence desc`;

export async function latestTransactions(db: Database, scope: Scope, limit: number): Promise<FoundTransaction[]> {
  const { rows } = await sql<FoundTransaction>`
    ${latestOfEachType(scope, sql`true`, limit)} ${NEWEST_FIRST} limit ${limit}`.execute(db);
  return rows;
}

/** The latest whose amount is `text`, or whose reference ends with it. */
export async function searchTransactions(
  db: Database,
  scope: Scope,
  text: string,
  limit: number,
): Promise<FoundTransaction[]> {
  const amount = parseRupiah(text);
  const ending = withoutSeparators(text).toLowerCase();
  const searches = [];
  if (amount.ok) searches.push(latestOfEachType(scope, sql`gross = ${amount.amount}`, limit));
  if (ending.length >= MIN_REFERENCE_ENDING) searches.push(withReferenceEnding(scope, ending));
  if (searches.length === 0) return [];

  const { rows } = await sql<FoundTransaction>`
    ${sql.join(searches, sql` union `)} ${NEWEST_FIRST} limit ${limit}`.execute(db);
  return rows;
}

/** An index is read once for each type, so a rare type costs no more than a common one. */
function latestOfEachType(scope: Scope, condition: RawBuilder<unknown>, limit: number): RawBuilder<unknown> {
  return sql`
    select found.*
    from unnest(${scope.types}::text[]) as wanted (type),
    lateral (
      select * from transactions
      where merchant_id = ${scope.merchantId} and type = wanted.type and ${isWithin(scope)} and ${condition}
      ${NEWEST_FIRST} limit ${limit}
    ) as found`;
}

/** `offset 0` makes PostgreSQL start from the index of endings, rather than walk the shop's history by time. */
function withReferenceEnding(scope: Scope, ending: string): RawBuilder<unknown> {
  return sql`
    select *
    from (
      select * from transactions
      where merchant_id = ${scope.merchantId} and ${referenceEndsWith(ending)}
      offset 0
    ) as found
    where type = any(${scope.types}) and ${isWithin(scope)}`;
}

/** `ending` is in lower case, with no separators. The first test is the one that an index serves. */
export function referenceEndsWith(ending: string): RawBuilder<unknown> {
  return sql`
    right(${REFERENCE}, 4) = right(${ending}, 4) and right(translate(${REFERENCE}, ' .-', ''), ${ending.length}) = ${ending}`;
}
