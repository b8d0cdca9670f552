import type { Role } from '@qris/core/api/auth';
import type { TransactionFilter } from '@qris/core/api/transactions';
import type { StoredType } from '../../db/tables/ledger';
import { shownType, typesSeenBy } from '../../ledger/transactionView';

export const methodOfType: Record<StoredType, TransactionFilter['method']> = {
  qris_in: 'qris',
  invoice_in: 'qris',
  cash_in: 'cash',
  refund: 'qris',
  void: 'cash',
  topup: undefined,
  withdrawal: undefined,
  fee: undefined,
};

/** The list, the report and the CSV all read a filter through this, which is why they agree. */
export function typesMatching(role: Role, filter: TransactionFilter): StoredType[] {
  return typesSeenBy(role)
    .filter((type) => !filter.type || shownType(type) === filter.type)
    .filter((type) => !filter.method || methodOfType[type] === filter.method);
}
