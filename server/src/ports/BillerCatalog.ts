import type { Bill, Meter, TopupProduct } from '@qris/core/api/topups';
import type { Outcome } from './Outcome';
import type { IncomingCall } from './Webhook';

/** `reference` is ours, and the same on every call about one top-up. A bill is paid under its look-up's. */
export type BillInquiry = { reference: string; productCode: string; customerNumber: string };
export type BillDetails = Omit<Bill, 'id'>;

/** `cost` is the most that the biller may charge. */
export type Purchase = BillInquiry & { isBill: boolean; cost: number };

export type PurchaseStatus =
  | { state: 'pending' }
  | { state: 'success'; serialOrToken: string | null }
  /** The biller's final word, after which it delivers nothing. */
  | { state: 'failed'; message: string };

export type Report =
  | { kind: 'status'; reference: string; status: PurchaseStatus }
  /** Truly from the biller, but about no purchase: a ping, say. */
  | { kind: 'no_status' }
  /** Truly from the biller, and unreadable. Its purchase is still found by polling. */
  | { kind: 'malformed' }
  | { kind: 'bad_signature' };

export interface BillerCatalog {
  /** Calls about one purchase must be this far apart, or the biller may deliver it twice. */
  readonly secondsBetweenCalls: number;

  listProducts(): Promise<Outcome<TopupProduct[]>>;
  lookUpMeter(customerNumber: string): Promise<Outcome<Meter>>;
  lookUpBill(inquiry: BillInquiry): Promise<Outcome<BillDetails>>;
  /** A refusal is of this attempt alone, and says nothing of an earlier one. */
  purchase(purchase: Purchase): Promise<Outcome<PurchaseStatus>>;
  /** With some billers, asking about a purchase that never reached them makes it. Never ask about a refunded one. */
  checkPurchase(purchase: Purchase): Promise<Outcome<PurchaseStatus | { state: 'not_found' }>>;
  /** Verifies the signature on the raw bytes before it reads them. */
  readReport(call: IncomingCall): Report;
}

/** Where the biller posts its reports. */
export const REPORT_PATH = '/biller/reports';
