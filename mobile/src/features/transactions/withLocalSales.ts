import type { Transaction, TransactionQuery } from '@qris/core/api/transactions';
import { matches } from './matches';

type Listing = { listed: Transaction[]; hasMore: boolean; query: TransactionQuery };

/** Adds those of this phone's cash sales that belong among the listed transactions and aren't there yet. */
export function withLocalSales({ listed, hasMore, query }: Listing, localSales: Transaction[]): Transaction[] {
  const listedSaleIds = new Set(listed.map((transaction) => transaction.saleId));
  const oldest = listed.at(-1);
  const pagesEnd = hasMore && oldest ? Date.parse(oldest.createdAt) : -Infinity;
  const missing = localSales.filter(
    (sale) => !listedSaleIds.has(sale.id) && Date.parse(sale.createdAt) > pagesEnd && matches(sale, query),
  );

  if (missing.length === 0) return listed;
  return [...listed, ...missing].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}
