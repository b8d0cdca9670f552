import { MIN_REFERENCE_ENDING, QRIS_TYPES, type Transaction, type TransactionQuery } from '@qris/core/api/transactions';
import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { referenceOf } from '@qris/core/rules/reference';
import { parseRupiah } from '@qris/core/rules/rupiah';

/** The server's filter, for transactions that are at hand on the phone. */
export function matches(transaction: Transaction, { from, to, method, type, search }: TransactionQuery): boolean {
  const day = jakartaDay(transaction.createdAt);
  if (day < (from ?? day) || day > (to ?? day)) return false;
  if (type !== undefined && type !== transaction.type) return false;
  if (method !== undefined && method !== methodOf(transaction)) return false;
  return search === undefined || isFound(transaction, search);
}

function methodOf({ type, refundMethod }: Transaction): TransactionQuery['method'] {
  if (type === 'cash_in') return 'cash';
  return QRIS_TYPES.includes(type) ? 'qris' : refundMethod;
}

function isFound(transaction: Transaction, search: string): boolean {
  const reference = referenceOf(transaction)?.toUpperCase();
  if (search.length >= MIN_REFERENCE_ENDING && reference?.endsWith(search.toUpperCase())) return true;
  const sought = parseRupiah(search);
  return sought.ok && sought.amount === transaction.gross;
}
