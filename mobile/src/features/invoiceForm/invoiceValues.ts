import { typedRupiahSchema } from '@qris/core/api/fields';
import { invoiceFieldsSchema, type Invoice, type InvoiceFields, type InvoiceLine } from '@qris/core/api/invoices';
import { lineTotal, subtotalOf } from '@qris/core/rules/cart';
import { parseRupiah } from '@qris/core/rules/rupiah';
import { z } from 'zod';

export type LineValues = { desc: string; qty: string; price: string };

/** An invoice as it is typed. */
export type InvoiceValues = Pick<Invoice, 'type' | 'title' | 'recurrence'> & {
  lines: LineValues[];
  dueDate: string;
  maxUses: string;
  customerName: string;
  customerContact: string;
};

export const emptyLine: LineValues = { desc: '', qty: '1', price: '' };

export const emptyInvoice: InvoiceValues = {
  type: 'one_time',
  title: '',
  lines: [emptyLine],
  dueDate: '',
  recurrence: 'none',
  maxUses: '',
  customerName: '',
  customerContact: '',
};

/** Prices are checked as text first, since only the text shows why one can't be read. */
export const invoiceFormSchema = z.intersection(
  z.object({ lines: z.array(z.object({ price: typedRupiahSchema })) }),
  z.preprocess((values: InvoiceValues) => fieldsOf(values, 'draft'), invoiceFieldsSchema),
);

export function valuesOf(invoice: Invoice): InvoiceValues {
  return {
    type: invoice.type,
    title: invoice.title,
    lines: invoice.lines.map(({ desc, qty, price }) => ({ desc, qty: String(qty), price: String(price) })),
    dueDate: invoice.dueDate ?? '',
    recurrence: invoice.recurrence,
    maxUses: invoice.maxUses?.toString() ?? '',
    customerName: invoice.customerName ?? '',
    customerContact: invoice.customerContact ?? '',
  };
}

/** What was typed for a reusable invoice is left out if the type was then changed back. */
export function fieldsOf(values: InvoiceValues, status: InvoiceFields['status']): InvoiceFields {
  const isReusable = values.type === 'reusable';
  return {
    ...values,
    status,
    lines: values.lines.map(lineOf),
    dueDate: values.dueDate || null,
    recurrence: isReusable ? values.recurrence : 'none',
    maxUses: isReusable && values.maxUses.trim() !== '' ? wholeNumberOf(values.maxUses) : null,
  };
}

/** Of the lines that can be read so far. */
export function runningTotal(lines: LineValues[]): number {
  return subtotalOf(lines.map(lineOf).filter((line) => !Number.isNaN(lineTotal(line))));
}

function lineOf({ desc, qty, price }: LineValues): InvoiceLine {
  return { desc, qty: wholeNumberOf(qty), price: wholeNumberOf(price) };
}

/** Counts are written as amounts are, so `1.000` is a thousand. Anything else is NaN, which every schema refuses. */
function wholeNumberOf(text: string): number {
  const parsed = parseRupiah(text);
  return parsed.ok ? parsed.amount : NaN;
}
