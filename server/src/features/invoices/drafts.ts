import type { Invoice, InvoiceFields } from '@qris/core/api/invoices';
import { isDeepStrictEqual } from 'node:util';
import { withMerchantLock } from '../../db/withMerchantLock';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { changeInvoice, withOwnInvoice } from './changeInvoice';
import { invoiceContent } from './invoiceContent';
import { findInvoice } from './invoices';
import { publish } from './publishInvoice';

export function editDraft(services: Services, owner: Member, id: string, fields: InvoiceFields): Promise<Invoice> {
  const content = invoiceContent(fields);
  return withOwnInvoice(services, owner, id, async (commit, invoice, merchant) => {
    if (invoice.status !== 'draft') {
      const isRepeat = fields.status === 'open' && isDeepStrictEqual(invoice, { ...invoice, ...content });
      if (isRepeat) return invoice;
      throw new Refusal('invoice_not_draft');
    }

    const change = { ...content, lines: JSON.stringify(content.lines), language: fields.language };
    const draft = await changeInvoice(commit, invoice, change);
    return fields.status === 'open' ? publish(services, commit, draft, merchant) : draft;
  });
}

export function deleteDraft({ db }: Services, owner: Member, id: string): Promise<void> {
  return withMerchantLock(db, owner.merchantId, async (commit) => {
    const invoice = await findInvoice(commit, id);
    if (invoice?.merchantId !== owner.merchantId) throw new Refusal('not_found');
    if (invoice.status !== 'draft') throw new Refusal('invoice_not_draft');
    if (!invoice.deleted) await changeInvoice(commit, invoice, { deleted: true });
  });
}
