import type { Invoice } from '@qris/core/api/invoices';
import type { Commit } from '../../db/database';
import type { QrOrderRow } from '../../db/tables/payments';
import { withMerchantLock } from '../../db/withMerchantLock';
import { isRetry } from '../../isRetry';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import { requireActive } from '../merchant/merchant';
import { insertOrder } from '../qr-orders/insertOrder';
import { findOrder, readOrder } from '../qr-orders/orders';
import { prepareCode } from '../qr-orders/prepareCode';
import { findLinkedInvoice } from './findLinkedInvoice';
import { invoiceDeadline, invoiceStatusAt, readInvoice } from './invoices';

/** Anyone with the link can ask for codes, and each one is polled at the acquirer until it ends. */
const MAX_LIVE_CODES = 1_000;

type Choice = { id: string; newOrder?: QrOrderRow };

/**
 * Everyone paying a one-time invoice gets the same live code, and each payer of a reusable one gets their own.
 * `orderId` comes from the payer's form, so sending that twice makes one code.
 */
export async function codeForPayer(services: Services, linkToken: string, orderId: string): Promise<QrOrderRow> {
  const linked = await findLinkedInvoice(services, linkToken);
  if (!linked) throw new Refusal('not_found');

  const { id, newOrder } = await chooseOrder(services, linked.invoice, orderId);
  if (newOrder) await prepareCode(services, newOrder);
  return readOrder(services.db, id);
}

function chooseOrder({ db, clock }: Services, invoice: Invoice, id: string): Promise<Choice> {
  return withMerchantLock(db, invoice.merchantId, async (commit, merchant) => {
    if (isRetry(await findOrder(commit, id), { invoiceId: invoice.id })) return { id };

    const now = clock.now();
    const current = await readInvoice(commit, invoice.id); // It may have closed while we waited for the lock.
    if (invoiceStatusAt(current, now) !== 'open') throw new Refusal('invoice_not_open');
    const activeMerchant = requireActive(merchant);

    const liveOrders = await findLiveOrders(commit, invoice.id, now);
    if (invoice.type === 'one_time' && liveOrders[0]) return liveOrders[0];
    if (liveOrders.length >= MAX_LIVE_CODES) throw new Refusal('too_many_requests');

    const note = `${invoice.number} ${invoice.title}`;
    const order = {
      id,
      invoiceId: invoice.id,
      amount: invoice.total,
      note,
      deadline: invoiceDeadline(current),
      createdBy: merchant.ownerUid,
    };
    return { id, newOrder: await insertOrder(commit, activeMerchant, order, now) };
  });
}

function findLiveOrders(commit: Commit, invoiceId: string, now: Date): Promise<{ id: string }[]> {
  return commit
    .selectFrom('qrOrders')
    .select('id')
    .where('invoiceId', '=', invoiceId)
    .where('status', '=', 'open')
    .where('expiresAt', '>', now)
    .execute();
}
