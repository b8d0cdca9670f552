import type { List } from '@qris/core/api/fields';
import type { Invoice, InvoiceFilter } from '@qris/core/api/invoices';
import type { Transaction } from '@qris/core/api/transactions';
import { PAGE_LIMIT, toPage } from '../../db/paging';
import { toTransaction } from '../../ledger/transactionView';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { readOwnInvoice, toInvoice } from './invoices';

export async function listInvoices(services: Services, owner: Member, filter: InvoiceFilter): Promise<List<Invoice>> {
  let query = services.db
    .selectFrom('invoices')
    .selectAll()
    .where('merchantId', '=', owner.merchantId)
    .where('deleted', '=', false)
    .orderBy('number', 'desc')
    .limit(PAGE_LIMIT);
  if (filter.status) query = query.where('status', '=', filter.status);
  if (filter.cursor) query = query.where('number', '<', Number(filter.cursor));

  const { rows, nextCursor } = toPage(await query.execute(), (row) => row.number);
  return { items: rows.map((row) => toInvoice(services, row)), nextCursor };
}

export async function listInvoicePayments(
  { db }: Services,
  owner: Member,
  id: string,
  cursor?: string,
): Promise<List<Transaction>> {
  await readOwnInvoice(db, owner, id);
  let query = db
    .selectFrom('transactions')
    .selectAll()
    .where('type', '=', 'invoice_in')
    .where('sourceId', '=', id)
    .orderBy('sequence', 'desc')
    .limit(PAGE_LIMIT);
  if (cursor) query = query.where('sequence', '<', Number(cursor));

  const { rows, nextCursor } = toPage(await query.execute(), (row) => row.sequence);
  return { items: rows.map((row) => toTransaction(row, owner.role)), nextCursor };
}
