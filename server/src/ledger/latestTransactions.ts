import type { TransactionType } from '@qris/core/api/transactions';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { TransactionRow } from '../db/tables/ledger';

/** Newest first. The index is read once for each type, so a rare type costs no more than a common one. */
export async function latestTransactions(
  db: Database,
  merchantId: string,
  types: readonly TransactionType[],
  limit: number,
): Promise<TransactionRow[]> {
  const { rows } = await sql<TransactionRow>`
    select found.*
    from unnest(${types}::text[]) as wanted (type),
    lateral (
      select * from transactions
      where merchant_id = ${merchantId} and type = wanted.type
      order by created_at desc, sequence desc limit ${limit}
    ) as found
    order by created_at desc, sequence desc limit ${limit}`.execute(db);
  return rows;
}
