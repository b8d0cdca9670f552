import type { ShopEvent } from '@qris/core/api/stream';
import type { Oddity, Transaction, TransactionType } from '@qris/core/api/transactions';
import type { Generated } from 'kysely';

export type TransactionRow = {
  id: string;
  merchantId: string;
  type: TransactionType;
  gross: number;
  fee: number;
  net: number;
  rateBasisPoints: number;
  rrn: string | null;
  /** Ours at the provider, for money out. */
  reference: string | null;
  payerIssuer: string | null;
  sourceId: string | null;
  qrOrderId: string | null;
  saleId: string | null;
  cashierUid: string | null;
  note: string | null;
  oddities: Oddity[];
  status: Transaction['status'];
  createdAt: Date;
};

/** `sequence` orders rows that share a time. */
export type TransactionsTable = TransactionRow & { sequence: Generated<number> };

export type LedgerAccount = 'acquirer' | 'merchant' | 'fees' | 'payouts' | 'biller';

export type TransfersTable = {
  merchantId: string;
  /** When it was booked. For one merchant this never runs backwards, whatever the processes' clocks say. */
  createdAt: Date;
  sequence: Generated<number>;
  transactionId: string;
  fromAccount: LedgerAccount;
  toAccount: LedgerAccount;
  amount: number;
  /** The merchant's balance. */
  balanceAfter: number;
};

/** Sums of the successful transactions of each Jakarta day. */
export type DailyTotalsTable = {
  merchantId: string;
  day: string;
  type: TransactionType;
  count: number;
  gross: number;
  fee: number;
  net: number;
};

/** What money out took from the balance, and gave back on failing, by the Jakarta day on which the balance changed. */
export type DailyMoneyOutTable = {
  merchantId: string;
  day: string;
  type: TransactionType;
  taken: number;
  returned: number;
};

/** `body` is the event as the owner sees it. A shop's numbers run from 1 without gaps. */
export type EventsTable = { merchantId: string; number: number; body: ShopEvent };
