import type { Meter, TopupProduct } from '@qris/core/api/topups';
import dayjs from 'dayjs';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { hasValidReportSignature, signReportBody } from '../../server/src/adapters/digiflazz/signature';
import {
  REPORT_PATH,
  type BillDetails,
  type BillerCatalog,
  type BillInquiry,
  type Purchase,
  type PurchaseStatus,
  type Report,
} from '../../server/src/ports/BillerCatalog';
import type { Clock } from '../../server/src/ports/Clock';
import type { Outcome } from '../../server/src/ports/Outcome';
import type { IncomingCall } from '../../server/src/ports/Webhook';
import { BillerBooks, purchaseStatusSchema } from './BillerBooks';
import { temporaryMemory, type Memory } from './Memory';
import { OutcomePlan, type PlannedOutcome } from './OutcomePlan';
import { postToServer, type SignedCall } from './postToServer';

export const BILLER_CALLS = ['products', 'lookup', 'topup', 'topup_query'] as const;
export type BillerCall = (typeof BILLER_CALLS)[number];

/** False loses the report, so that the server learns of the outcome only by asking. */
type Settling = { message?: string; report?: boolean };

const REPORT_SECRET = randomUUID();
const reportSchema = z.object({ reference: z.string(), status: purchaseStatusSchema });

/** Stands in for the biller. The port's methods come first, and then the controls for tests and the simulator. */
export class FakeBiller implements BillerCatalog {
  secondsBetweenCalls = 0;
  readonly books: BillerBooks;
  private readonly clock: Clock;
  private readonly lastCalls = new Map<string, Date>();
  private readonly plan: OutcomePlan<BillerCall>;
  private serverUrl: string | null = null;

  constructor({ clock, memory = temporaryMemory }: { clock: Clock; memory?: Memory }) {
    this.clock = clock;
    this.books = new BillerBooks(clock, memory);
    this.plan = new OutcomePlan(memory, 'biller');
  }

  async listProducts(): Promise<Outcome<TopupProduct[]>> {
    return this.plan.answer('products', () => ({ kind: 'succeeded', value: this.books.products() }));
  }

  async lookUpMeter(customerNumber: string): Promise<Outcome<Meter>> {
    return this.plan.answer('lookup', () => this.books.meterOf(customerNumber));
  }

  async lookUpBill(inquiry: BillInquiry): Promise<Outcome<BillDetails>> {
    return this.plan.answer('lookup', () => this.books.billOf(inquiry));
  }

  async purchase(purchase: Purchase): Promise<Outcome<PurchaseStatus>> {
    this.requireGap(purchase.reference);
    return this.plan.answer(
      'topup',
      () => this.books.buy(purchase, 'success'),
      () => this.books.buy(purchase, 'pending'),
    );
  }

  async checkPurchase({ reference }: Purchase): Promise<Outcome<PurchaseStatus | { state: 'not_found' }>> {
    this.requireGap(reference);
    return this.plan.answer('topup_query', () => ({
      kind: 'succeeded',
      value: this.books.statusOf(reference) ?? { state: 'not_found' },
    }));
  }

  readReport(call: IncomingCall): Report {
    if (!hasValidReportSignature(REPORT_SECRET, call)) return { kind: 'bad_signature' };
    const report = reportSchema.safeParse(JSON.parse(call.body.toString()));
    return report.success ? { kind: 'status', ...report.data } : { kind: 'no_status' };
  }

  deliverTo(serverUrl: string): void {
    this.serverUrl = serverUrl;
  }

  /** Decides a pending purchase, and reports it to the server. */
  async settle(
    reference: string,
    state: 'success' | 'failed',
    { message, report = true }: Settling = {},
  ): Promise<void> {
    this.books.decide(reference, state, message);
    if (report) await this.sendReport(reference);
  }

  /** A report of how a purchase stands now. */
  signReport(reference: string): SignedCall {
    const body = JSON.stringify({ reference, status: this.books.statusOf(reference) });
    return {
      headers: { 'content-type': 'application/json', 'x-hub-signature': signReportBody(REPORT_SECRET, body) },
      body,
    };
  }

  /** Gives the server's HTTP status. */
  sendReport(reference: string): Promise<number> {
    return postToServer(this.serverUrl, REPORT_PATH, this.signReport(reference));
  }

  setNextOutcome(call: BillerCall, outcome: PlannedOutcome, message?: string): void {
    this.plan.setNext(call, outcome, message);
  }

  nextOutcome(call: BillerCall): PlannedOutcome {
    return this.plan.next(call);
  }

  /** No call arrives until `comeBack`. */
  goDown(): void {
    this.plan.setDown(true);
  }

  comeBack(): void {
    this.plan.setDown(false);
  }

  /** A real biller would say nothing, and might deliver twice. This one throws, so that a test notices. */
  private requireGap(reference: string): void {
    const now = this.clock.now();
    const lastCall = this.lastCalls.get(reference);
    if (lastCall && dayjs(now).diff(lastCall, 'seconds') < this.secondsBetweenCalls) {
      throw new Error(`Top-up ${reference} was called about too soon, and may be delivered twice`);
    }
    this.lastCalls.set(reference, now);
  }
}
