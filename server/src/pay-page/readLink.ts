import type { Invoice } from '@qris/core/api/invoices';
import { findLinkedInvoice } from '../features/invoices/findLinkedInvoice';
import { Refusal } from '../Refusal';
import type { Services } from '../services';

/** Why a link takes no payment. */
export type Closure = 'paid' | 'inactive' | 'expired' | 'suspended';

/** All that the holder of a link may know. Pages get only this, so they can't show the customer's contact. */
export type Link = {
  token: string;
  shop: { name: string; city: string };
  invoice: Omit<Invoice, 'customerContact'>;
  closure: Closure | null;
};

export async function readLink(services: Services, token: string): Promise<Link> {
  const linked = await findLinkedInvoice(services, token);
  if (!linked) throw new Refusal('not_found');

  const { customerContact, ...invoice } = linked.invoice;
  const { businessName: name, city, status } = linked.merchant;
  return { token, shop: { name, city }, invoice, closure: closureOf(invoice.status, status === 'active') };
}

function closureOf(status: Invoice['status'], isShopActive: boolean): Closure | null {
  if (status === 'draft') throw new Refusal('not_found');
  if (status !== 'open') return status;
  return isShopActive ? null : 'suspended';
}
