export const RATE = { basisPoints: 70, freeUpTo: 20_000 };
export const WITHDRAWAL_FEE = 2_500;

/** A transaction as the server should have it. */
export type Row = {
  type: 'qris_in' | 'invoice_in' | 'cash_in' | 'topup' | 'withdrawal' | 'fee' | 'refund' | 'void';
  gross: number;
  fee: number;
  status: 'pending' | 'success' | 'failed';
  oddities: string[];
  order?: Order;
  cart?: Cart;
  refund?: 'pending' | 'done';
};
export type Cart = { id: string; quantity: number; total: number; isPaid: boolean };
export type Invoice = {
  id: string;
  link: string;
  total: number;
  isOneTime: boolean;
  maxUses: number;
  uses: number;
  isOpen: boolean;
};
export type Order = { id: string; amount: number; status: 'open' | 'closed' | 'paid'; cart?: Cart; invoice?: Invoice };

/** What one shop's books should say. It restates the rules in the plainest way, and shares no code with the server. */
export class Model {
  readonly rows: Row[] = [];
  readonly orders: Order[] = [];
  readonly carts: Cart[] = [];
  readonly invoices: Invoice[] = [];

  balance() {
    let balance = 0;
    for (const { type, gross, fee, status } of this.rows) {
      if (status === 'failed' || type === 'cash_in' || type === 'void') continue;
      balance += type.endsWith('_in') ? gross - fee : -gross;
    }
    return balance;
  }

  receivePayment(gross: number, order?: Order) {
    const fee = gross > RATE.freeUpTo ? Math.floor((gross * RATE.basisPoints + 5_000) / 10_000) : 0;
    const oddities = order ? odditiesOf(gross, order) : [];
    const type = order?.invoice ? 'invoice_in' : 'qris_in';
    this.rows.push({ type, gross, fee, status: 'success', oddities, order, cart: order?.cart });
    if (!order || order.status === 'paid' || gross < order.amount) return;

    order.status = 'paid';
    if (order.cart) this.payCart(order.cart);
    if (order.invoice?.isOpen) this.useInvoice(order.invoice);
  }

  takeCash(cart: Cart) {
    const oddities = cart.isPaid ? ['extra'] : [];
    this.rows.push({ type: 'cash_in', gross: cart.total, fee: 0, status: 'success', oddities, cart });
    this.payCart(cart);
  }

  payCart(cart: Cart) {
    cart.isPaid = true;
    this.closeOrders((order) => order.cart === cart);
  }

  closeInvoice(invoice: Invoice) {
    invoice.isOpen = false;
    this.closeOrders((order) => order.invoice === invoice);
  }

  closeOrders(isWanted: (order: Order) => boolean) {
    for (const order of this.orders) {
      if (order.status === 'open' && isWanted(order)) order.status = 'closed';
    }
  }

  debit(type: Row['type'], gross: number) {
    const row: Row = { type, gross, fee: 0, status: 'pending', oddities: [] };
    this.rows.push(row);
    return row;
  }

  endRefund(original: Row, status: Row['status']) {
    original.refund = status === 'success' ? 'done' : undefined;
    const { cart } = original;
    const stands = (row: Row) => row.cart === cart && row.refund !== 'done' && !row.oddities.includes('underpaid');
    if (cart && status === 'success' && !this.rows.some(stands)) cart.isPaid = false;
  }

  private useInvoice(invoice: Invoice) {
    invoice.uses += 1;
    if (invoice.uses === invoice.maxUses) this.closeInvoice(invoice);
  }
}

function odditiesOf(gross: number, order: Order) {
  if (order.status === 'paid') return ['extra'];

  const oddities = [];
  if (order.cart?.isPaid || order.invoice?.isOpen === false) oddities.push('extra');
  else if (order.status === 'closed') oddities.push('late');
  if (gross !== order.amount) oddities.push(gross < order.amount ? 'underpaid' : 'overpaid');
  return oddities;
}
