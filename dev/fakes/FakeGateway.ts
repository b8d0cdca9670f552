import type { BankDetails } from '@qris/core/api/bankAccounts';
import { replyToNotice } from '../../server/src/adapters/snap/notices';
import type { Clock } from '../../server/src/ports/Clock';
import type { Outcome } from '../../server/src/ports/Outcome';
import {
  NOTICE_PATH,
  type AcquirerOrder,
  type HistoryPage,
  type HistoryQuery,
  type Notice,
  type PaymentGateway,
  type PaymentRefund,
  type Payout,
  type PayoutStatus,
  type QrCode,
  type QrRequest,
  type QrStatus,
} from '../../server/src/ports/PaymentGateway';
import type { IncomingCall, Reply } from '../../server/src/ports/Webhook';
import { AcquirerBooks, type BookedMerchant, type BookedOrder } from './AcquirerBooks';
import { FakeBanks } from './FakeBanks';
import { FakeRefunds } from './FakeRefunds';
import { temporaryMemory, type Memory } from './Memory';
import { OutcomePlan, type PlannedOutcome } from './OutcomePlan';
import { postToServer, type SignedCall } from './postToServer';
import { randomDigits, randomNmid } from './randomIds';
import { scanCode, type Scan } from './scanCode';
import { StalledCodes } from './StalledCodes';
import {
  lenientNoticeSchema,
  readStandInNotice,
  signStandInNotice,
  toPayment,
  type StandInNotice,
} from './standInNotice';
import { writeDynamicQris, writeStaticQris } from './writeQris';

export const GATEWAY_CALLS = [
  'qr',
  'query',
  'cancel',
  'history',
  'refund',
  'refund_query',
  'account',
  'payout',
  'payout_query',
] as const;
type GatewayCall = (typeof GATEWAY_CALLS)[number];

type Application = { name: string; city: string; postalCode: string; mcc: string; nmid?: string };
type Enrolment = { acquirerMerchantId: string; nmid: string; staticQrPayload: string };

type PayRequest = Scan & {
  issuer?: string;
  /** False loses the notice, so that the server learns of the payment only by asking. */
  notify?: boolean;
};

const HISTORY_PAGE_SIZE = 50;

/** Stands in for the acquirer. The port's methods come first, and then the controls for tests and the simulator. */
export class FakeGateway implements PaymentGateway {
  readonly books: AcquirerBooks;
  readonly refunds: FakeRefunds;
  readonly banks: FakeBanks;
  readonly stalledCodes: StalledCodes;
  secondsBeforePayoutQuery = 10;
  private readonly clock: Clock;
  private readonly plan: OutcomePlan<GatewayCall>;
  private serverUrl: string | null = null;

  constructor({ clock, memory = temporaryMemory }: { clock: Clock; memory?: Memory }) {
    this.clock = clock;
    this.books = new AcquirerBooks(clock, memory);
    this.refunds = new FakeRefunds(this.books, memory);
    this.banks = new FakeBanks(memory);
    this.stalledCodes = new StalledCodes(memory);
    this.plan = new OutcomePlan(memory, 'acquirer');
  }

  async createQr(request: QrRequest): Promise<Outcome<QrCode>> {
    const stalled = this.stalledCodes.outcomeFor(request.orderReference);
    if (stalled) return stalled;
    return this.plan.answer(
      'qr',
      () => this.makeCode(request),
      () => this.stalledCodes.add(request),
    );
  }

  async queryQr({ orderReference }: AcquirerOrder): Promise<Outcome<QrStatus>> {
    return this.plan.answer<QrStatus>('query', () => {
      const notice = this.books.paymentFor(orderReference);
      if (notice === undefined) return { kind: 'succeeded', value: { state: 'unpaid' } };
      return { kind: 'succeeded', value: { state: 'paid', payment: toPayment(notice) } };
    });
  }

  async listPayments({ from, to, page, acquirerMerchantId }: HistoryQuery): Promise<Outcome<HistoryPage>> {
    return this.plan.answer('history', () => {
      const shop = this.books.merchants.get(acquirerMerchantId ?? '');
      const history = this.books
        .latestPayments()
        .filter(({ nmid }) => shop === undefined || nmid === shop.nmid)
        .filter(({ paidAt }) => new Date(paidAt) >= from && new Date(paidAt) <= to);
      const end = (page + 1) * HISTORY_PAGE_SIZE;
      const payments = history.slice(end - HISTORY_PAGE_SIZE, end).map(toPayment);
      return { kind: 'succeeded', value: { payments, unreadableRows: [], isLast: end >= history.length } };
    });
  }

  async cancelQr({ orderReference }: AcquirerOrder): Promise<Outcome<null>> {
    return this.plan.answer('cancel', () => {
      const order = this.books.orders.get(orderReference);
      if (order === undefined) return { kind: 'refused', message: 'Transaction Not Found' };
      if (order.paidBy !== null) return { kind: 'refused', message: 'Paid Bill' };

      this.books.orders.set(orderReference, { ...order, cancelled: true });
      return { kind: 'succeeded', value: null };
    });
  }

  async refundPayment(refund: PaymentRefund): Promise<Outcome<{ state: 'completed' | 'pending' }>> {
    return this.plan.answer(
      'refund',
      () => this.refunds.send(refund, 'completed'),
      () => this.refunds.send(refund, 'pending'),
    );
  }

  async queryRefund({ paymentReference }: PaymentRefund): Promise<Outcome<{ state: 'refunded' | 'still_paid' }>> {
    const state = this.refunds.isRefunded(paymentReference) ? 'refunded' : 'still_paid';
    return this.plan.answer('refund_query', () => ({ kind: 'succeeded', value: { state } }));
  }

  readNotice(call: IncomingCall): Notice {
    return readStandInNotice(call);
  }

  replyToNotice(notice: Notice): Reply {
    return replyToNotice(notice, this.clock.now());
  }

  async inquireAccount({ accountNumber }: BankDetails): Promise<Outcome<{ accountName: string }>> {
    return this.plan.answer('account', () => this.banks.inquire(accountNumber));
  }

  async sendPayout(payout: Payout): Promise<Outcome<{ state: 'completed' | 'pending' }>> {
    return this.plan.answer(
      'payout',
      () => this.banks.send(payout, 'completed'),
      () => this.banks.send(payout, 'pending'),
    );
  }

  async queryPayout({ reference }: Payout): Promise<Outcome<PayoutStatus>> {
    return this.plan.answer('payout_query', () => ({ kind: 'succeeded', value: this.banks.statusOf(reference) }));
  }

  /** Registers a merchant, which a real acquirer does outside its API. One NMID always gets the same id. */
  enrol({ name, city, postalCode, mcc, nmid = randomNmid() }: Application): Enrolment {
    const merchant = { acquirerMerchantId: nmid.replace('ID', ''), nmid, name, city, postalCode, mcc };
    this.books.merchants.set(merchant.acquirerMerchantId, merchant);
    return { acquirerMerchantId: merchant.acquirerMerchantId, nmid, staticQrPayload: writeStaticQris(merchant) };
  }

  deliverTo(serverUrl: string): void {
    this.serverUrl = serverUrl;
  }

  /** Pays a code, or throws Declined. */
  async pay({ issuer = 'Sample Bank', notify = true, ...scan }: PayRequest): Promise<StandInNotice> {
    const paidAt = this.clock.now().toISOString();
    const notice = { rrn: randomDigits(12), ...scanCode(this.books, scan), issuer, paidAt };
    this.books.addPayment(notice);
    if (notify) await this.sendNotice(notice);
    return notice;
  }

  /** Signs any object, so that a malformed notice can be tried too. */
  signNotice(notice: object): SignedCall {
    return signStandInNotice(notice, this.clock.now());
  }

  /** Gives the server's HTTP status. A well-formed notice is booked first, so that a later query agrees with it. */
  async sendNotice(notice: object): Promise<number> {
    const payment = lenientNoticeSchema.safeParse(notice).data;
    if (payment) this.books.addPayment({ ...payment, paidAt: payment.paidAt ?? this.clock.now().toISOString() });

    return postToServer(this.serverUrl, NOTICE_PATH, this.signNotice(notice));
  }

  setNextOutcome(call: GatewayCall, outcome: PlannedOutcome, message?: string): void {
    this.plan.setNext(call, outcome, message);
  }

  nextOutcome(call: GatewayCall): PlannedOutcome {
    return this.plan.next(call);
  }

  /** Every call times out until `comeBack`. Payers can still pay. */
  goDown(): void {
    this.plan.setDown(true);
  }

  comeBack(): void {
    this.plan.setDown(false);
  }

  isDown(): boolean {
    return this.plan.isDown();
  }

  private makeCode(request: QrRequest): Outcome<QrCode> {
    const merchant = this.books.merchants.get(request.acquirerMerchantId);
    if (merchant === undefined) return { kind: 'refused', message: 'Invalid Merchant' };

    const order = this.books.orders.get(request.orderReference) ?? this.openOrder(merchant, request);
    return { kind: 'succeeded', value: { payload: order.payload, acquirerReference: order.acquirerReference } };
  }

  private openOrder(merchant: BookedMerchant, { orderReference, amount, expiresAt }: QrRequest): BookedOrder {
    const order = {
      orderReference,
      acquirerReference: `A${randomDigits(19)}`,
      nmid: merchant.nmid,
      merchantName: merchant.name,
      amount,
      payload: writeDynamicQris(merchant, amount, orderReference),
      expiresAt: expiresAt.toISOString(),
      cancelled: false,
      paidBy: null,
    };
    this.books.orders.set(orderReference, order);
    return order;
  }
}
