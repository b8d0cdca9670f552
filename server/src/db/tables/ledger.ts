import type { ShopEvent } from '@qris/core/api/stream';
import type { Oddity, Transaction, TransactionType } from '@qris/core/api/transactions';
import type { Generated } from 'kysely';

/** A cash refund is stored as a `void`, so that indexes and totals by type also go by method. */
export type StoredType = TransactionType | 'void';

export type TransactionRow = {
  id: string;
  merchantId: string;
  type: StoredType;
  gross: number;
  fee: number;
  net: number;
  rateBasisPoints: number;
  rrn: string | null;
  /** Ours at the provider, for money out. For a refund or a void, the original's. */
  reference: string | null;
  payerIssuer: string | null;
  sourceId: string | null;
  qrOrderId: string | null;
  saleId: string | null;
  cashierUid: string | null;
  note: string | null;
  oddities: Oddity[];
  status: Transaction['status'];
  /** The acquirer's, on a payment. */
  paymentReference?: string | null;
  /** These two are set later, while a refund of it is under way or done. */
  refundId?: string | null;
  refundStatus?: 'pending' | 'success' | null;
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
  type: StoredType;
  count: number;
  gross: number;
  fee: number;
  net: number;
};

/** What money out took from the balance, and gave back on failing, by the Jakarta day on which the balance changed. */
export type DailyMoneyOutTable = {
  merchantId: string;
  day: string;
  type: StoredType;
  taken: number;
  returned: number;
};

/** `body` is the event as the owner sees it. A shop's numbers run from 1 without gaps. */
export type EventsTable = { merchantId: string; number: number; body: ShopEvent };
