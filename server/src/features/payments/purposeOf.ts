import type { Commit } from '../../db/database';
import type { InvoiceRow } from '../../db/tables/invoices';
import type { TransactionRow } from '../../db/tables/ledger';
import type { QrOrderRow } from '../../db/tables/payments';
import type { SaleRow } from '../../db/tables/sales';
import { readInvoice } from '../invoices/invoices';
import { mailReceipt } from '../invoices/mailCustomer';
import { isOwed, payInvoice } from '../invoices/payInvoice';
import { cancelOtherCodes, isCartPaid } from '../sales/carts';
import { findSaleOfOrder } from '../sales/getSale';
import { paySale } from '../sales/paySale';

/** What an order is for: an invoice, a sale, or just an amount. */
type Purpose = {
  isOwed: boolean;
  /** What a transaction for the order says of it. */
  marks: Partial<TransactionRow>;
  /** What follows when a payment has made the order paid. */
  settle?: (payment: TransactionRow) => Promise<void>;
  /** What follows any payment, even a part or a second one. */
  acknowledge?: (payment: TransactionRow) => Promise<void>;
};

export async function purposeOf(commit: Commit, order: QrOrderRow, now: Date): Promise<Purpose> {
  if (order.invoiceId) return forInvoice(commit, await readInvoice(commit, order.invoiceId), now);
  const sale = await findSaleOfOrder(commit, order.id);
  return sale ? forSale(commit, sale, now) : { isOwed: true, marks: {} };
}

function forInvoice(commit: Commit, invoice: InvoiceRow, now: Date): Purpose {
  return {
    isOwed: isOwed(invoice),
    marks: { type: 'invoice_in', sourceId: invoice.id, cashierUid: null },
    async settle(): Promise<void> {
      if (isOwed(invoice)) await payInvoice(commit, invoice, now);
    },
    acknowledge: (payment) => mailReceipt(commit, invoice, payment, now),
  };
}

async function forSale(commit: Commit, sale: SaleRow, now: Date): Promise<Purpose> {
  return {
    isOwed: !(await isCartPaid(commit, sale)),
    marks: { saleId: sale.id },
    async settle(payment): Promise<void> {
      await paySale(commit, sale, payment);
      await cancelOtherCodes(commit, sale, now);
    },
  };
}
