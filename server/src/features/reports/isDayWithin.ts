import type { TransactionFilter } from '@qris/core/api/transactions';
import { sql, type RawBuilder } from 'kysely';

/** For a table of daily figures. */
export function isDayWithin({ from = '-infinity', to = 'infinity' }: TransactionFilter): RawBuilder<boolean> {
  return sql`day between ${from} and ${to}`;
}
