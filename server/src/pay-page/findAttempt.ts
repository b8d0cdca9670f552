import type { Database } from '../db/database';
import type { TransactionRow } from '../db/tables/ledger';
import type { QrOrderRow } from '../db/tables/payments';
import { findOrder, statusAt } from '../features/qr-orders/orders';
import type { Services } from '../services';
import type { Link } from './readLink';

/** A payer's attempt to pay a link: one code, as it stands now. */
export type Attempt = Pick<QrOrderRow, 'id' | 'status' | 'confirmedUnpaid' | 'refusalMessage' | 'expiresAt'> & {
  /** Null unless the code is ready, and should be paid now. */
  payload: string | null;
  secondsLeft: number;
  /** All the money that arrived for it and wasn't refunded, which may be too little or too much. */
  received: number;
  refunded: number;
  settledBy: Settlement | null;
};

export type Settlement = Pick<
  TransactionRow,
  'gross' | 'rrn' | 'payerIssuer' | 'oddities' | 'refundStatus' | 'createdAt'
>;

/** The link, the order and its payments are read in that order, so none is ever older than the one before it. */
export async function findAttempt({ db, clock }: Services, link: Link, orderId: string): Promise<Attempt | null> {
  const order = await findOrder(db, orderId);
  if (order?.invoiceId !== link.invoice.id) return null;

  const payments = await paymentsFor(db, link, order.id);
  const now = clock.now();
  const status = statusAt(order, now);
  const { id, confirmedUnpaid, refusalMessage, expiresAt } = order;
  return {
    id,
    status,
    confirmedUnpaid,
    refusalMessage,
    expiresAt,
    payload: status === 'open' && link.closure === null ? order.payload : null,
    secondsLeft: Math.max(0, Math.ceil((expiresAt.getTime() - now.getTime()) / 1000)),
    received: sumOf(payments.filter(({ refundStatus }) => refundStatus !== 'success')),
    refunded: sumOf(payments.filter(({ refundStatus }) => refundStatus === 'success')),
    settledBy:
      payments.find((payment) => payment.id === order.transactionId) ??
      payments.find((payment) => payment.id === payment.orderPaidBy) ??
      null,
  };
}

type Payment = Settlement & { id: string; orderPaidBy: string | null };

/** Oldest first. A one-time invoice is one debt, so money for any of its codes concerns whoever holds another. */
function paymentsFor(db: Database, { invoice }: Link, orderId: string): Promise<Payment[]> {
  const payments = db
    .selectFrom('transactions')
    .innerJoin('qrOrders', 'qrOrders.id', 'transactions.qrOrderId')
    .select(['transactions.id', 'gross', 'rrn', 'payerIssuer', 'oddities', 'refundStatus', 'transactions.createdAt'])
    .select('qrOrders.transactionId as orderPaidBy')
    .orderBy('transactions.sequence');
  if (invoice.type === 'reusable') return payments.where('qrOrderId', '=', orderId).execute();
  return payments.where('type', '=', 'invoice_in').where('sourceId', '=', invoice.id).execute();
}

function sumOf(payments: Payment[]): number {
  return payments.reduce((sum, { gross }) => sum + gross, 0);
}

/** Changes whenever the attempt's page would. */
export function versionOf({ closure }: Link, { status, payload, confirmedUnpaid, received }: Attempt): string {
  return [closure, status, payload !== null, confirmedUnpaid, received].join('/');
}
