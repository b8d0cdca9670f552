import { MIN_REFERENCE_ENDING, QRIS_TYPES, type Transaction, type TransactionQuery } from '@qris/core/api/transactions';
import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { referenceOf } from '@qris/core/rules/reference';
import { parseRupiah } from '@qris/core/rules/rupiah';

/** The server's filter, for transactions that are at hand on the phone. */
export function matches(transaction: Transaction, { from, to, method, type, search }: TransactionQuery): boolean {
  const day = jakartaDay(transaction.createdAt);
  if (day < (from ?? day) || day > (to ?? day)) return false;
  if (type !== undefined && type !== transaction.type) return false;
  if (method === 'cash' && transaction.type !== 'cash_in') return false;
  if (method === 'qris' && !QRIS_TYPES.includes(transaction.type)) return false;
  return search === undefined || isFound(transaction, search);
}

function isFound(transaction: Transaction, search: string): boolean {
  const reference = referenceOf(transaction)?.toUpperCase();
  if (search.length >= MIN_REFERENCE_ENDING && reference?.endsWith(search.toUpperCase())) return true;
  const sought = parseRupiah(search);
  return sought.ok && sought.amount === transaction.gross;
}
