import type { InvoiceFields } from '@qris/core/api/invoices';
import { subtotalOf } from '@qris/core/rules/cart';
import type { InvoiceRow } from '../../db/tables/invoices';

type Content = Pick<
  InvoiceRow,
  'type' | 'title' | 'lines' | 'total' | 'firstDueDate' | 'recurrence' | 'maxUses' | 'customerName' | 'customerContact'
>;

/** What the owner typed, as it is stored. */
export function invoiceContent(fields: InvoiceFields): Content {
  return {
    type: fields.type,
    title: fields.title,
    lines: fields.lines,
    total: subtotalOf(fields.lines),
    firstDueDate: fields.dueDate ?? null,
    recurrence: fields.recurrence,
    maxUses: fields.maxUses ?? null,
    customerName: fields.customerName || null,
    customerContact: fields.customerContact || null,
  };
}
