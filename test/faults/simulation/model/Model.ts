import { dayOf, hoursBetween } from './calendar';
import { Cases } from './Cases';
import type { Invoice } from './Invoice';
import { odditiesOf } from './oddities';
import { CASE_KINDS, Outgoing, type Sending } from './Outgoing';
import type { Cart, Ending, Row } from './Row';

export type Order = {
  id: string;
  amount: number;
  status: 'open' | 'closed' | 'paid';
  /** Null until the acquirer has given its code. */
  payload: string | null;
  /** The acquirer has said so since it closed, so the server needn't ask again. Money may still arrive for it. */
  wasFoundUnpaid?: boolean;
  cart?: Cart;
  invoice?: Invoice;
};
type Shift = { id: string; openedAt: Date; closedAt?: Date };

/** Money that has reached the acquirer. */
export type Payment = {
  notice: { rrn: string; nmid: string; orderRef?: string | null; amount: number; paidAt: string };
  order?: Order;
  /** The kind of case that keeps it back until an operator credits it. */
  heldAs?: string;
  /** Once it is credited. */
  row?: Row;
};

/** What one shop's books should say. It restates the rules in the plainest way, and shares no code with the server. */
export class Model {
  readonly rows: Row[] = [];
  readonly payments: Payment[] = [];
  readonly orders: Order[] = [];
  readonly carts: Cart[] = [];
  readonly shifts: Shift[] = [];
  readonly invoices: Invoice[] = [];
  readonly outgoing: Outgoing[] = [];
  readonly paymentCases = new Cases<Payment>();
  readonly outgoingCases = new Cases<Outgoing>();
  pricing = { rateBasisPoints: 70, rateFreeUpTo: 20_000, withdrawalFee: 2_500 };
  isSuspended = false;
  pinResetAt?: Date;

  constructor(readonly now: () => Date) {}

  today() {
    return dayOf(this.now());
  }

  balance() {
    let balance = 0;
    for (const { type, gross, fee, status } of this.rows) {
      if (status === 'failed' || type === 'cash_in' || type === 'void') continue;
      balance += type.endsWith('_in') ? gross - fee : -gross;
    }
    return balance;
  }

  /** From a notice, a poll or the acquirer's history, however often. */
  hearOf(payment: Payment) {
    if (payment.heldAs) this.paymentCases.open(payment.heldAs, payment);
    else if (!payment.row) this.credit(payment);
  }

  credit(payment: Payment) {
    const { order, notice } = payment;
    const { rateBasisPoints, rateFreeUpTo } = this.pricing;
    payment.row = this.addRow(order?.invoice ? 'invoice_in' : 'qris_in', notice.amount, {
      fee: notice.amount > rateFreeUpTo ? Math.floor((notice.amount * rateBasisPoints + 5_000) / 10_000) : 0,
      oddities: order ? odditiesOf(this.standingOf(order), notice.amount, order.amount) : [],
      time: new Date(notice.paidAt),
      cart: order?.cart,
    });
    if (order && order.status !== 'paid' && notice.amount >= order.amount) this.payOrder(order);
  }

  takeCash(cart: Cart, time: Date) {
    this.addRow('cash_in', cart.total, { oddities: cart.isPaid ? ['extra'] : [], time, cart });
    this.payCart(cart);
  }

  payCart(cart: Cart) {
    cart.isPaid = true;
    this.closeOrders((order) => order.cart === cart);
  }

  closeOrders(isWanted: (order: Order) => boolean) {
    for (const order of this.orders) {
      if (order.status === 'open' && isWanted(order)) order.status = 'closed';
    }
  }

  /** The acquirer has answered about this order, and any payment that it told of has been heard. */
  noteAnswerAbout(order: Order) {
    if (order.status === 'closed') order.wasFoundUnpaid = true;
  }

  cashSalesOf({ openedAt, closedAt }: Shift) {
    const next = this.shifts.find((shift) => shift.openedAt > openedAt);
    const isAfterClosing = (time: Date) => closedAt !== undefined && time > closedAt;
    const isDuring = (time: Date) => time >= openedAt && !isAfterClosing(time) && !(next && time >= next.openedAt);
    return this.rows.filter(
      ({ type, time, refund }) => type === 'cash_in' && isDuring(time) && (!refund || isAfterClosing(refund.time)),
    );
  }

  isMoneyHeld() {
    return this.pinResetAt !== undefined && hoursBetween(this.pinResetAt, this.now()) < 24;
  }

  /** Null if the money may leave. */
  refusalToSpend(amount: number) {
    if (this.isSuspended) return { code: 'merchant_not_active' };
    if (this.isMoneyHeld()) return { code: 'money_held' };
    const shortfall = amount - this.balance();
    return shortfall > 0 ? { code: 'insufficient_balance', shortfall } : null;
  }

  addOutgoing(sending: Sending, rows: Row[]) {
    const outgoing = new Outgoing(sending, this.now(), this.outgoingCases, (ending) => {
      for (const row of rows) row.status = ending;
      if (sending.original) this.endRefund(sending.original, ending);
    });
    this.outgoing.push(outgoing);
    return outgoing;
  }

  /** For one that the provider never got. A bill can be paid only on the day of its look-up. */
  canSendAgain(outgoing: Outgoing) {
    if (outgoing.status !== 'pending' || this.isSuspended) return false;
    return outgoing.isBill ? dayOf(outgoing.startedAt) === this.today() : outgoing.isInFirstDay(this.now());
  }

  isRefunded(row: Row) {
    const wasFoundRefunded = ({ kind, subject }) => kind === CASE_KINDS.refunds.success && subject.original === row;
    return row.refund !== undefined || this.outgoingCases.all.some(wasFoundRefunded);
  }

  endRefund(original: Row, ending: Ending) {
    if (ending === 'failed') original.refund = undefined;
    const { cart } = original;
    const stands = (row: Row) => row.refund?.status !== 'success' && !row.oddities.includes('underpaid');
    if (cart && ending === 'success' && !this.rows.some((row) => row.cart === cart && stands(row))) cart.isPaid = false;
  }

  addRow(type: Row['type'], gross: number, fields: Partial<Row> = {}) {
    const row: Row = { type, gross, fee: 0, status: 'success', oddities: [], time: this.now(), ...fields };
    this.rows.push(row);
    return row;
  }

  private payOrder(order: Order) {
    const { cart, invoice } = order;
    order.status = 'paid';
    if (cart) this.payCart(cart);
    if (!invoice?.isOwedOn(this.today())) return;

    invoice.uses += 1;
    if (!invoice.isOwedOn(this.today())) this.closeOrders((other) => other.invoice === invoice);
  }

  private standingOf({ status, cart, invoice }: Order) {
    const isWanted = invoice ? invoice.isOwedOn(this.today()) : !cart?.isPaid;
    return isWanted || status === 'paid' ? status : 'unwanted';
  }
}
