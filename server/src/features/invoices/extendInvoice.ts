import type { Invoice } from '@qris/core/api/invoices';
import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { requireActive } from '../merchant/merchant';
import { changeInvoice, withOwnInvoice } from './changeInvoice';

export function extendInvoice(services: Services, owner: Member, id: string, dueDate: string): Promise<Invoice> {
  return withOwnInvoice(services, owner, id, (commit, invoice, merchant) => {
    requireActive(merchant);
    if (invoice.status !== 'open' && invoice.status !== 'expired') throw new Refusal('invoice_not_open');
    if (invoice.recurrence !== 'none') throw new Refusal('invoice_recurs');
    if (dueDate < jakartaDay(services.clock.now())) throw new Refusal('due_date_past');
    return changeInvoice(commit, invoice, { status: 'open', firstDueDate: dueDate });
  });
}
