import { parseQris, qrisRefusals, type QrisCode } from '@qris/core/rules/qris';
import type { AcquirerBooks } from './AcquirerBooks';
import { Declined } from './Declined';
import type { StandInNotice } from './standInNotice';

export type Scan = {
  payload: string;
  /** Needed for a static code. On a dynamic one, it pays more or less than was asked. */
  amount?: number;
  /** Pays although the order has closed, as when the money was already on its way. */
  late?: boolean;
};

const closedOrderMessages = {
  paid: 'This code has already been paid',
  cancelled: 'This code was cancelled',
  expired: 'This code has expired',
};

/** Works out whom to pay and how much as a banking app does: from the payload alone, checked with the acquirer. */
export function scanCode(books: AcquirerBooks, scan: Scan): Pick<StandInNotice, 'nmid' | 'orderRef' | 'amount'> {
  const reading = parseQris(scan.payload);
  if (!reading.ok) throw new Declined(qrisRefusals[reading.refusal]);
  const { code } = reading;

  const merchant = books.merchants.get(code.accounts[0]?.merchantId ?? '');
  if (merchant === undefined) throw new Declined("This code is another acquirer's");

  const amount = scan.amount ?? code.amount;
  if (amount === null) throw new Declined('This code carries no amount, so enter one');

  if (code.kind === 'static') return { nmid: merchant.nmid, amount };
  return { nmid: merchant.nmid, orderRef: payableReference(books, code, scan), amount };
}

function payableReference(books: AcquirerBooks, code: QrisCode, { late = false }: Scan): string {
  const order = books.orders.get(code.reference ?? '');
  if (order === undefined) throw new Declined("The acquirer doesn't know this code");

  const state = books.stateOf(order);
  if (state !== 'open' && !late) throw new Declined(closedOrderMessages[state]);
  return order.orderReference;
}
