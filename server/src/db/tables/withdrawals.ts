import type { Withdrawal } from '@qris/core/api/withdrawals';
import type { Generated, Selectable } from 'kysely';
import type { Claimable } from './claimable';

export type BankAccountsTable = {
  id: string;
  merchantId: string;
  bankCode: string;
  accountNumber: string;
  accountName: string;
  verified: boolean;
  rejectionReason: string | null;
  /** A deleted account keeps its row, for the withdrawals that went to it. */
  deleted: Generated<boolean>;
  createdAt: Date;
};
export type BankAccountRow = Selectable<BankAccountsTable>;

export type WithdrawalsTable = Claimable & {
  sequence: Generated<number>;
  merchantId: string;
  bankAccountId: string;
  /** The account's, so that the row holds the whole payout. */
  bankCode: string;
  accountNumber: string;
  accountName: string;
  /** Our name for its payout at the provider. */
  reference: string;
  amount: number;
  fee: number;
  status: Withdrawal['status'];
  failReason: string | null;
  /** The withdrawal's, and the fee's if there is one. */
  transactionIds: string[];
  createdAt: Date;
};
export type WithdrawalRow = Selectable<WithdrawalsTable>;
