import type { QrOrder } from '@qris/core/api/qrOrders';
import type { ColumnType, Generated, Selectable } from 'kysely';
import type { Claimable } from './claimable';

export type QrOrdersTable = Claimable & {
  merchantId: string;
  /** Our name for the order at the acquirer. */
  reference: string;
  acquirerMerchantId: string;
  acquirerReference: string | null;
  /** Set on a code that a payer asked for on an invoice's page. */
  invoiceId: string | null;
  amount: number;
  note: string | null;
  payload: string | null;
  /** May still say open after the deadline. Read it through `statusAt`. */
  status: QrOrder['status'];
  confirmedUnpaid: Generated<boolean>;
  refusalMessage: string | null;
  transactionId: string | null;
  expiresAt: Date;
  createdBy: string;
  createdAt: Date;
};
export type QrOrderRow = Selectable<QrOrdersTable>;

/** Every payment reference ever taken. Its primary key is what makes a payment count once. */
export type PaymentsTable = {
  reference: string;
  nmid: string | null;
  acquirerMerchantId: string | null;
  qrOrderId: string | null;
  amount: number;
  paidAt: Date | null;
  /** Null while nobody has been credited. */
  transactionId: string | null;
  /** The case through which an operator credited it. */
  caseId: string | null;
  receivedAt: Date;
};

export type CaseKind =
  | 'unknown_merchant'
  | 'other_merchants_order'
  | 'reference_reused'
  | 'unreadable_notice'
  | 'payment_not_in_history'
  | 'possible_duplicate'
  | 'payout_unknown'
  | 'payout_completed_after_refund'
  | 'payout_failed_after_completion'
  | 'refund_unknown'
  | 'refund_completed_after_failure'
  | 'account_name_mismatch'
  | 'topup_unconfirmed'
  | 'topup_succeeded_after_refund'
  | 'topup_failed_after_success';

export type CasesTable = {
  id: string;
  kind: CaseKind;
  /** What the case is about. There is one case for each kind and subject. */
  subject: string;
  merchantId: string | null;
  details: ColumnType<unknown, string, never>;
  createdAt: Date;
  sequence: Generated<number>;
  /** These four are null while the case is open. `closedBy` is the operator's email address. */
  closedAt: Date | null;
  closedBy: string | null;
  outcome: string | null;
  reason: string | null;
};
export type CaseRow = Selectable<CasesTable>;
