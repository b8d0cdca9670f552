import type { LedgerAccount, TransactionRow } from '../db/tables/ledger';

export type Transfer = {
  merchantId: string;
  transactionId: string;
  transactionType: TransactionRow['type'];
  fromAccount: LedgerAccount;
  toAccount: LedgerAccount;
  amount: number;
};

/** Where a transaction's money goes. Each transfer leaves one account and enters another, so the books balance. */
export function transfersFor(transaction: TransactionRow): Transfer[] {
  function move(amount: number, fromAccount: LedgerAccount, toAccount: LedgerAccount): Transfer[] {
    if (amount === 0) return [];
    const { merchantId, id: transactionId, type: transactionType } = transaction;
    return [{ merchantId, transactionId, transactionType, fromAccount, toAccount, amount }];
  }

  switch (transaction.type) {
    case 'qris_in':
    case 'invoice_in':
      return [...move(transaction.net, 'acquirer', 'merchant'), ...move(transaction.fee, 'acquirer', 'fees')];
    case 'cash_in':
    case 'void':
      return [];
    case 'refund':
      return move(transaction.gross, 'merchant', 'acquirer');
    case 'topup':
      return move(transaction.gross, 'merchant', 'biller');
    case 'withdrawal':
      return move(transaction.gross, 'merchant', 'payouts');
    case 'fee':
      return move(transaction.gross, 'merchant', 'fees');
  }
}

/** What a transfer does to the merchant's balance. */
export function balanceChange(transfer: Pick<Transfer, 'fromAccount' | 'toAccount' | 'amount'>): number {
  if (transfer.toAccount === 'merchant') return transfer.amount;
  if (transfer.fromAccount === 'merchant') return -transfer.amount;
  return 0;
}
