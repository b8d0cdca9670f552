import type { Invoice } from '@qris/core/api/invoices';
import { endOfJakartaDay, jakartaDay } from '@qris/core/rules/jakartaTime';
import { nextDueDate, periodsBehind } from '@qris/core/rules/recurrence';
import type { Database } from '../../db/database';
import type { InvoiceRow } from '../../db/tables/invoices';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';

/** An invoice's link is this path and its token. */
export const PAY_PATH = '/pay';

/** A one-time invoice is expired once its due date ends, whether or not anything has marked it so. */
export function invoiceStatusAt(invoice: InvoiceRow, now: Date): Invoice['status'] {
  const deadline = invoiceDeadline(invoice);
  return invoice.status === 'open' && deadline !== null && now >= deadline ? 'expired' : invoice.status;
}

/** Null for an invoice that never expires. */
export function invoiceDeadline({ type, firstDueDate }: InvoiceRow): Date | null {
  return type === 'one_time' && firstDueDate !== null ? endOfJakartaDay(firstDueDate) : null;
}

export function invoiceNumber({ number }: InvoiceRow): string {
  return `INV-${String(number).padStart(4, '0')}`;
}

export function readInvoice(db: Database, id: string): Promise<InvoiceRow> {
  return db.selectFrom('invoices').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function findInvoice(db: Database, id: string): Promise<InvoiceRow | undefined> {
  return db.selectFrom('invoices').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function readOwnInvoice(db: Database, owner: Member, id: string): Promise<InvoiceRow> {
  const invoice = await findInvoice(db, id);
  if (invoice?.merchantId !== owner.merchantId || invoice.deleted) throw new Refusal('not_found');
  return invoice;
}

export function toInvoice({ clock, settings }: Services, row: InvoiceRow): Invoice {
  const now = clock.now();
  const status = invoiceStatusAt(row, now);
  return {
    id: row.id,
    merchantId: row.merchantId,
    number: invoiceNumber(row),
    type: row.type,
    title: row.title,
    lines: row.lines,
    total: row.total,
    dueDate: nextDueDate(row),
    firstDueDate: row.firstDueDate,
    recurrence: row.recurrence,
    periodsBehind: status === 'open' ? periodsBehind(row, jakartaDay(now)) : 0,
    maxUses: row.maxUses,
    usesCount: row.usesCount,
    customerName: row.customerName,
    customerContact: row.customerContact,
    mailStatus: row.mailStatus,
    link: status === 'draft' ? null : `${settings.publicUrl}${PAY_PATH}/${row.linkToken}`,
    status,
    createdAt: row.createdAt.toISOString(),
  };
}
