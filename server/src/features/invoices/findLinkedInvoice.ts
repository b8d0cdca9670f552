import type { Invoice } from '@qris/core/api/invoices';
import type { MerchantRow } from '../../db/tables/people';
import type { Services } from '../../services';
import { readMerchant } from '../merchant/merchant';
import { toInvoice } from './invoices';

export type LinkedInvoice = { invoice: Invoice; merchant: MerchantRow };

/** What a link leads to. A draft's leads nowhere. `linkToken` may be any text from an address. */
export async function findLinkedInvoice(services: Services, linkToken: string): Promise<LinkedInvoice | null> {
  if (!/^[0-9a-f]+$/.test(linkToken)) return null;

  const { db } = services;
  const row = await db.selectFrom('invoices').selectAll().where('linkToken', '=', linkToken).executeTakeFirst();
  if (!row || row.status === 'draft') return null;
  return { invoice: toInvoice(services, row), merchant: await readMerchant(db, row.merchantId) };
}
