import type { Invoice } from '@qris/core/api/invoices';
import type { Updateable } from 'kysely';
import type { Commit } from '../../db/database';
import type { InvoiceRow, InvoicesTable } from '../../db/tables/invoices';
import type { MerchantRow } from '../../db/tables/people';
import { withMerchantLock } from '../../db/withMerchantLock';
import { appendEvent } from '../../events/appendEvents';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { cancelOrdersOfInvoice } from '../qr-orders/orders';
import { readOwnInvoice, toInvoice } from './invoices';

/** Runs `work` under the merchant's lock, which payments take too, and answers with the invoice that it returns. */
export async function withOwnInvoice(
  services: Services,
  owner: Member,
  id: string,
  work: (commit: Commit, invoice: InvoiceRow, merchant: MerchantRow) => Promise<InvoiceRow>,
): Promise<Invoice> {
  const invoice = await withMerchantLock(services.db, owner.merchantId, async (commit, merchant) =>
    work(commit, await readOwnInvoice(commit, owner, id), merchant),
  );
  return toInvoice(services, invoice);
}

/** Changes an invoice and tells the owner's phones. The commit must hold the merchant's lock. */
export async function changeInvoice(
  commit: Commit,
  invoice: InvoiceRow,
  change: Updateable<InvoicesTable>,
): Promise<InvoiceRow> {
  await appendEvent(commit, invoice.merchantId, { type: 'invoice', id: invoice.id });
  return commit
    .updateTable('invoices')
    .set(change)
    .where('id', '=', invoice.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function closeInvoice(
  commit: Commit,
  invoice: InvoiceRow,
  status: 'paid' | 'inactive' | 'expired',
  now: Date,
): Promise<InvoiceRow> {
  await cancelOrdersOfInvoice(commit, invoice.id, now);
  return changeInvoice(commit, invoice, { status });
}
