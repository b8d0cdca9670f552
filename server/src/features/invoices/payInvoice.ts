import type { Commit } from '../../db/database';
import type { InvoiceRow } from '../../db/tables/invoices';
import { changeInvoice, closeInvoice } from './changeInvoice';

/** An expired invoice is still owed, so money that arrives late pays it. One that is paid or inactive is not. */
export function isOwed({ status }: InvoiceRow): boolean {
  return status === 'open' || status === 'expired';
}

/** Counts one use of an invoice that is owed, and closes it after its last. The commit must hold the merchant's lock. */
export async function payInvoice(commit: Commit, invoice: InvoiceRow, now: Date): Promise<void> {
  const used = await changeInvoice(commit, invoice, { usesCount: invoice.usesCount + 1 });
  if (used.type === 'one_time') await closeInvoice(commit, used, 'paid', now);
  else if (used.usesCount === used.maxUses) await closeInvoice(commit, used, 'inactive', now);
}
