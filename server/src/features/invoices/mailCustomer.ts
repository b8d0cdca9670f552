import { isEmail } from '@qris/core/api/fields';
import { MAX_INVOICE_MAILS_A_DAY, type Invoice } from '@qris/core/api/invoices';
import { jakartaDay } from '@qris/core/rules/jakartaTime';
import type { Commit } from '../../db/database';
import type { InvoiceRow } from '../../db/tables/invoices';
import type { TransactionRow } from '../../db/tables/ledger';
import { queueMail } from '../../mail/queueMail';
import type { Services } from '../../services';
import { readMerchant } from '../merchant/merchant';
import { invoiceLetter, receiptLetter, type Letter } from './letters';
import { toInvoice } from './invoices';

export function mailInvoice(services: Services, commit: Commit, invoice: InvoiceRow): Promise<Invoice['mailStatus']> {
  const write = (shop: string): Letter => invoiceLetter(toInvoice(services, invoice), shop, invoice.language);
  return mailCustomer(commit, invoice, write, services.clock.now());
}

export async function mailReceipt(
  commit: Commit,
  invoice: InvoiceRow,
  payment: TransactionRow,
  now: Date,
): Promise<void> {
  await mailCustomer(commit, invoice, (shop) => receiptLetter(invoice, payment, shop), now);
}

/** Null when the customer's contact is not an email address. */
async function mailCustomer(
  commit: Commit,
  { merchantId, customerContact }: InvoiceRow,
  write: (shop: string) => Letter,
  now: Date,
): Promise<Invoice['mailStatus']> {
  if (customerContact === null || !isEmail(customerContact)) return null;
  if ((await countMail(commit, merchantId, now)) > MAX_INVOICE_MAILS_A_DAY) return 'over_limit';

  const { businessName } = await readMerchant(commit, merchantId);
  await queueMail(commit, { to: customerContact, ...write(businessName) }, now);
  return 'queued';
}

/** Gives how many mails the shop has wanted today, this one included. */
async function countMail(commit: Commit, merchantId: string, now: Date): Promise<number> {
  const { count } = await commit
    .insertInto('invoiceMailCounts')
    .values({ merchantId, day: jakartaDay(now), count: 1 })
    .onConflict((conflict) =>
      conflict.columns(['merchantId', 'day']).doUpdateSet({ count: (row) => row('invoiceMailCounts.count', '+', 1) }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count;
}
