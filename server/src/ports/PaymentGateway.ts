import type { BankDetails } from '@qris/core/api/bankAccounts';
import type { Outcome } from './Outcome';
import type { IncomingCall, Reply } from './Webhook';

/** Money that reached the acquirer. */
export type Payment = {
  /** Names this one payment, and is the same from a notice, a poll or a statement. */
  reference: string;
  /** What the payer's app shows. Not every acquirer passes it on. */
  rrn: string | null;
  /** An acquirer names the merchant by NMID, by its own id for it, or only through the order. */
  nmid: string | null;
  acquirerMerchantId: string | null;
  /** Our reference for the order. Anything that we don't know means a payment to the sticker. */
  orderReference: string | null;
  amount: number;
  issuer: string | null;
  /** Null when the acquirer doesn't say. The time of arrival is then used. */
  paidAt: Date | null;
};

export type Notice =
  | { kind: 'payment'; payment: Payment }
  /** Truly from the acquirer, but no money arrived: an order expired, say. */
  | { kind: 'no_payment' }
  | { kind: 'malformed' }
  | { kind: 'bad_signature' };

export type QrRequest = {
  /** Ours: 24 digits, and the same on every attempt. */
  orderReference: string;
  acquirerMerchantId: string;
  amount: number;
  expiresAt: Date;
};

export type QrCode = { payload: string; acquirerReference: string | null };

/** Names an order to the acquirer. Its own reference is null if its reply to `createQr` never came. */
export type AcquirerOrder = {
  orderReference: string;
  amount: number;
  acquirerMerchantId: string;
  acquirerReference: string | null;
};

export type QrStatus = { state: 'paid'; payment: Payment } | { state: 'unpaid' };

/** `page` counts from 0. The window stays the same from one page to the next. */
export type HistoryQuery = {
  from: Date;
  to: Date;
  page: number;
  /** Asks for one shop's payments. An acquirer that can't filter gives them all. */
  acquirerMerchantId?: string;
};

export type HistoryPage = {
  /** Only money that arrived: never a refund, a payout or an unpaid order. So it may be empty before the last page. */
  payments: Payment[];
  /** Rows that seem to be payments, and lack a usable reference or amount, as the acquirer wrote them. */
  unreadableRows: string[];
  isLast: boolean;
};

/** The return of one whole payment to its payer. It is the same on every attempt. */
export type PaymentRefund = {
  /** Ours: 24 digits. The acquirer refunds once for a reference. */
  reference: string;
  acquirerMerchantId: string;
  paymentReference: string;
  /** Null for a payment to the sticker. */
  orderReference: string | null;
  amount: number;
  reason: string;
};

/** The bank transfer that carries out a withdrawal. It is the same on every attempt. */
export type Payout = BankDetails & {
  /** Ours: 24 digits. The provider pays once for a reference. */
  reference: string;
  accountName: string;
  amount: number;
  createdAt: Date;
};

export type PayoutStatus = { state: 'completed' | 'pending' | 'not_found' } | { state: 'failed'; message: string };

export interface PaymentGateway {
  createQr(request: QrRequest): Promise<Outcome<QrCode>>;
  /** An order that the acquirer doesn't know is unpaid. One whose payment is under way is unknown. */
  queryQr(order: AcquirerOrder): Promise<Outcome<QrStatus>>;
  /** A refusal may mean that the code was paid, so query after one. */
  cancelQr(order: AcquirerOrder): Promise<Outcome<null>>;
  /** The acquirer's history, for all of our merchants. */
  listPayments(query: HistoryQuery): Promise<Outcome<HistoryPage>>;
  refundPayment(refund: PaymentRefund): Promise<Outcome<{ state: 'completed' | 'pending' }>>;
  /** Asks how the payment stands. `still_paid` is no failure: the refund may be under way, or never have arrived. */
  queryRefund(refund: PaymentRefund): Promise<Outcome<{ state: 'refunded' | 'still_paid' }>>;
  /** Verifies the signature on the raw bytes before it reads them. */
  readNotice(call: IncomingCall): Notice;
  /** What the acquirer expects to hear. For a payment, it is sent only after the commit. */
  replyToNotice(notice: Notice): Reply;

  /** An account that doesn't exist is a refusal. */
  inquireAccount(account: BankDetails): Promise<Outcome<{ accountName: string }>>;
  /** `pending` when the provider has taken the payout on, and not yet confirmed it. */
  sendPayout(payout: Payout): Promise<Outcome<{ state: 'completed' | 'pending' }>>;
  /** How long the provider needs after a payout is sent. Any sooner, its `not_found` may be untrue. */
  readonly secondsBeforePayoutQuery: number;
  /** `failed` is final. A refusal of the query itself says nothing about the payout. */
  queryPayout(payout: Payout): Promise<Outcome<PayoutStatus>>;
}

/** Where the acquirer posts its notices. */
export const NOTICE_PATH = '/v1.0/qr/qr-mpm-notify';

/** A `paidAt` outside this century is a filler or a fault, and some can't be stored. The payment counts without it. */
export function believableTime(time: Date | null): Date | null {
  return time !== null && time.getUTCFullYear() >= 2000 && time.getUTCFullYear() < 2100 ? time : null;
}
