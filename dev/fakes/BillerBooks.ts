import type { Meter, TopupProduct } from '@qris/core/api/topups';
import { jakartaDay } from '@qris/core/rules/jakartaTime';
import dayjs from 'dayjs';
import { z } from 'zod';
import type { BillDetails, BillInquiry, Purchase, PurchaseStatus } from '../../server/src/ports/BillerCatalog';
import type { Clock } from '../../server/src/ports/Clock';
import type { Outcome } from '../../server/src/ports/Outcome';
import { Declined } from './Declined';
import type { Collection, Memory } from './Memory';
import { randomDigits } from './randomIds';
import { topupProducts } from './topupProducts';

export const purchaseStatusSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('pending') }),
  z.object({ state: z.literal('success'), serialOrToken: z.string().nullable() }),
  z.object({ state: z.literal('failed'), message: z.string() }),
]);

const bookedPurchaseSchema = z.object({
  reference: z.string(),
  productCode: z.string(),
  customerNumber: z.string(),
  cost: z.int(),
  month: z.string(),
  status: purchaseStatusSchema,
});
export type BookedPurchase = z.infer<typeof bookedPurchaseSchema>;

const CUSTOMER_NAME = 'PELANGGAN CONTOH';
const TARIFF = 'R1/1300VA';
const RUPIAH_PER_KWH = 1_500;
const BILL_FEE = { toShop: 1_000, toCustomer: 3_000 };
const UNKNOWN_NUMBER: Outcome<never> = { kind: 'refused', message: 'Nomor Tujuan Salah' };

/** What the fake biller sells, whom it knows, and what has been bought from it. */
export class BillerBooks {
  private readonly catalogue = new Map(topupProducts.map((product) => [product.code, product]));
  private readonly booked: Collection<BookedPurchase>;
  private readonly lookUps: Collection<string>;
  private readonly clock: Clock;

  constructor(clock: Clock, memory: Memory) {
    this.clock = clock;
    this.booked = memory.collection('biller.purchases', bookedPurchaseSchema);
    this.lookUps = memory.collection('biller.lookUps', z.string());
  }

  products(): TopupProduct[] {
    return [...this.catalogue.values()];
  }

  changeProduct(code: string, change: Partial<TopupProduct>): void {
    const product = this.catalogue.get(code);
    if (product === undefined) throw new Declined('No product has this code');
    this.catalogue.set(code, { ...product, ...change });
  }

  meterOf(customerNumber: string): Outcome<Meter> {
    if (isUnknown(customerNumber)) return UNKNOWN_NUMBER;
    return { kind: 'succeeded', value: { customerName: CUSTOMER_NAME, tariff: TARIFF } };
  }

  /** Every customer has one bill a month, for an amount that follows from the number. */
  billOf(inquiry: BillInquiry): Outcome<BillDetails> {
    const { productCode, customerNumber } = inquiry;
    if (isUnknown(customerNumber)) return UNKNOWN_NUMBER;

    const period = this.thisMonth();
    const isPaid = this.purchases('success').some(
      (paid) => paid.productCode === productCode && paid.customerNumber === customerNumber && paid.month === period,
    );
    if (isPaid) return { kind: 'refused', message: 'Tagihan Sudah Lunas' };

    this.lookUps.set(inquiry.reference, this.todaysLookUp(inquiry));
    const amount = 50_000 + Number(customerNumber.replace(/\D/g, '').slice(-3)) * 100;
    const prices = { amount, cost: amount + BILL_FEE.toShop, suggested: amount + BILL_FEE.toCustomer };
    return { kind: 'succeeded', value: { customerName: CUSTOMER_NAME, period, ...prices } };
  }

  /** A reference is booked once. Buying under it again only tells how it stands. */
  buy(purchase: Purchase, firstState: 'pending' | 'success'): Outcome<PurchaseStatus> {
    const { reference, productCode, customerNumber, cost } = purchase;
    const known = this.statusOf(reference);
    if (known !== undefined) return { kind: 'succeeded', value: known };

    const product = this.catalogue.get(productCode);
    if (!product?.available) return { kind: 'refused', message: 'Produk Sedang Gangguan' };
    if (product.cost !== null && product.cost > cost) return { kind: 'refused', message: 'Harga Sudah Berubah' };
    if (isUnknown(customerNumber)) return UNKNOWN_NUMBER;
    const wasLookedUp = this.lookUps.get(reference) === this.todaysLookUp(purchase);
    if (product.category === 'bills' && !wasLookedUp) return { kind: 'refused', message: 'Cek Tagihan Dahulu' };

    const status = firstState === 'pending' ? { state: firstState } : this.deliver(purchase);
    this.booked.set(reference, { reference, productCode, customerNumber, cost, month: this.thisMonth(), status });
    return { kind: 'succeeded', value: status };
  }

  decide(reference: string, state: 'success' | 'failed', message = 'Transaksi Gagal'): void {
    const purchase = this.booked.get(reference);
    if (purchase?.status.state !== 'pending') throw new Declined('No undecided top-up has this reference');
    this.booked.set(reference, {
      ...purchase,
      status: state === 'failed' ? { state, message } : this.deliver(purchase),
    });
  }

  /** Fails a purchase that it had called a success, as when the mobile operator reverses it. */
  takeBack(reference: string): void {
    const purchase = this.booked.get(reference);
    if (purchase?.status.state !== 'success') throw new Declined('No delivered top-up has this reference');
    this.booked.set(reference, { ...purchase, status: { state: 'failed', message: 'Transaksi Dibatalkan' } });
  }

  statusOf(reference: string): PurchaseStatus | undefined {
    return this.booked.get(reference)?.status;
  }

  purchases(state: PurchaseStatus['state']): BookedPurchase[] {
    return [...this.booked.values()].filter(({ status }) => status.state === state);
  }

  private deliver({ productCode, cost }: Pick<Purchase, 'productCode' | 'cost'>): PurchaseStatus {
    const isToken = this.catalogue.get(productCode)?.category === 'electricity';
    return { state: 'success', serialOrToken: isToken ? newToken(cost) : randomDigits(18) };
  }

  /** A bill is paid under its look-up's reference, and on the same day. */
  private todaysLookUp({ productCode, customerNumber }: BillInquiry): string {
    return [jakartaDay(this.clock.now()), productCode, customerNumber].join(' ');
  }

  private thisMonth(): string {
    return dayjs(jakartaDay(this.clock.now())).locale('id').format('MMM YYYY');
  }
}

/** An ending with which to try a number that doesn't exist. */
function isUnknown(customerNumber: string): boolean {
  return customerNumber.endsWith('0000');
}

function newToken(rupiah: number): string {
  const token = Array.from({ length: 5 }, () => randomDigits(4)).join('-');
  return [token, CUSTOMER_NAME, TARIFF, (rupiah / RUPIAH_PER_KWH).toFixed(1)].join('/');
}
