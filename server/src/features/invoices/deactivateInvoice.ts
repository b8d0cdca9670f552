import type { Invoice } from '@qris/core/api/invoices';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { closeInvoice, withOwnInvoice } from './changeInvoice';

export function deactivateInvoice(services: Services, owner: Member, id: string): Promise<Invoice> {
  return withOwnInvoice(services, owner, id, async (commit, invoice) => {
    if (invoice.status === 'draft') throw new Refusal('invoice_not_open');
    if (invoice.status === 'paid' || invoice.status === 'inactive') return invoice;
    return closeInvoice(commit, invoice, 'inactive', services.clock.now());
  });
}
