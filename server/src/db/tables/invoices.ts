import type { Invoice, InvoiceLine } from '@qris/core/api/invoices';
import type { Language } from '@qris/core/rules/language';
import type { ColumnType, Generated, Selectable } from 'kysely';

export type InvoicesTable = {
  id: string;
  merchantId: string;
  number: number;
  /** Of the request that made it. A retry is known by this, since the other columns may have changed since. */
  requestHash: Buffer;
  /** The unguessable end of its link. */
  linkToken: string;
  /** May still say open after the due date. Read it through `invoiceStatusAt`. */
  status: Invoice['status'];
  /** A deleted draft keeps its row, so that its number is never used again. */
  deleted: Generated<boolean>;
  type: Invoice['type'];
  title: string;
  lines: ColumnType<InvoiceLine[], string, string>;
  total: number;
  /** With a recurrence, the date now due follows from this and `usesCount`. */
  firstDueDate: string | null;
  recurrence: Invoice['recurrence'];
  maxUses: number | null;
  usesCount: Generated<number>;
  customerName: string | null;
  customerContact: string | null;
  /** Of mail to the customer. */
  language: Language;
  mailStatus: Invoice['mailStatus'];
  createdAt: Date;
};
export type InvoiceRow = Selectable<InvoicesTable>;

export type InvoiceMailCountsTable = { merchantId: string; day: string; count: number };
