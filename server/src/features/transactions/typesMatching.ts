import type { Role } from '@qris/core/api/auth';
import type { TransactionFilter, TransactionType } from '@qris/core/api/transactions';
import { typesSeenBy } from '../../ledger/transactionView';

/** Money out has no method. */
export const methodOfType: Record<TransactionType, TransactionFilter['method']> = {
  qris_in: 'qris',
  invoice_in: 'qris',
  cash_in: 'cash',
  topup: undefined,
  withdrawal: undefined,
  fee: undefined,
};

/** The list, the report and the CSV all read a filter through this, which is why they agree. */
export function typesMatching(role: Role, filter: TransactionFilter): TransactionType[] {
  return typesSeenBy(role)
    .filter((type) => !filter.type || type === filter.type)
    .filter((type) => !filter.method || methodOfType[type] === filter.method);
}
