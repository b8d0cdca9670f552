import type { Invoice } from '@qris/core/api/invoices';
import type { Commit } from '../../db/database';
import type { InvoiceRow } from '../../db/tables/invoices';
import type { MerchantRow } from '../../db/tables/people';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { requireActive } from '../merchant/merchant';
import { changeInvoice, withOwnInvoice } from './changeInvoice';
import { invoiceStatusAt } from './invoices';
import { mailInvoice } from './mailCustomer';

export function publishInvoice(services: Services, owner: Member, id: string): Promise<Invoice> {
  return withOwnInvoice(services, owner, id, async (commit, invoice, merchant) =>
    invoice.status === 'draft' ? publish(services, commit, invoice, merchant) : invoice,
  );
}

/** Every invoice is opened here, once. The commit must hold the merchant's lock. */
export async function publish(
  services: Services,
  commit: Commit,
  draft: InvoiceRow,
  merchant: MerchantRow,
): Promise<InvoiceRow> {
  requireActive(merchant);
  const published = await changeInvoice(commit, draft, { status: 'open' });
  if (invoiceStatusAt(published, services.clock.now()) === 'expired') throw new Refusal('due_date_past');

  const mailStatus = await mailInvoice(services, commit, published);
  return mailStatus === null ? published : changeInvoice(commit, published, { mailStatus });
}
