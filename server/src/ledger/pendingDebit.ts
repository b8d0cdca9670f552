import { randomUUID } from 'node:crypto';
import type { TransactionRow } from '../db/tables/ledger';

type Debit = Pick<TransactionRow, 'merchantId' | 'type' | 'gross' | 'sourceId' | 'reference' | 'note' | 'createdAt'>;

/** The transaction for money on its way out. Posting it takes the money, and `settleTransactions` ends it. */
export function pendingDebit(debit: Debit): TransactionRow {
  return {
    ...debit,
    id: randomUUID(),
    status: 'pending',
    fee: 0,
    net: debit.gross,
    rateBasisPoints: 0,
    rrn: null,
    payerIssuer: null,
    qrOrderId: null,
    saleId: null,
    cashierUid: null,
    oddities: [],
  };
}
