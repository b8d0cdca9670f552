import { MIN_REFERENCE_ENDING, type Transaction, type TransactionQuery } from '@qris/core/api/transactions';
import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { referenceOf } from '@qris/core/rules/reference';
import { parseRupiah } from '@qris/core/rules/rupiah';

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

function matches(
  sale: Transaction,
  { from, to, method = 'cash', type = 'cash_in', search }: TransactionQuery,
): boolean {
  const day = jakartaDay(sale.createdAt);
  if (method !== 'cash' || type !== 'cash_in' || day < (from ?? day) || day > (to ?? day)) return false;
  if (search === undefined) return true;
  if (search.length >= MIN_REFERENCE_ENDING && referenceOf(sale)?.endsWith(search.toUpperCase())) return true;
  const sought = parseRupiah(search);
  return sought.ok && sought.amount === sale.gross;
}
