import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { withMerchantLock } from '../../db/withMerchantLock';
import type { Services } from '../../services';
import { closeInvoice } from './changeInvoice';
import { invoiceStatusAt, readInvoice } from './invoices';

const BATCH_SIZE = 100;

/** Due work. Such invoices read as expired already: this moves them to that list, and cancels their codes. */
export async function expireInvoices({ db, clock }: Services): Promise<boolean> {
  const now = clock.now();
  const due = await db
    .selectFrom('invoices')
    .select(['id', 'merchantId'])
    .where('status', '=', 'open')
    .where('type', '=', 'one_time')
    .where('firstDueDate', '<', jakartaDay(now))
    .limit(BATCH_SIZE)
    .execute();

  for (const { id, merchantId } of due) {
    await withMerchantLock(db, merchantId, async (commit) => {
      const invoice = await readInvoice(commit, id); // It may have been paid or extended meanwhile.
      const isStillDue = invoice.status === 'open' && invoiceStatusAt(invoice, now) === 'expired';
      if (isStillDue) await closeInvoice(commit, invoice, 'expired', now);
    });
  }
  return due.length >= BATCH_SIZE;
}
