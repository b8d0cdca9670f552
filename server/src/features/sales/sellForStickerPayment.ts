import type { SaleRequest } from '@qris/core/api/sales';
import type { Commit } from '../../db/database';
import type { TransactionRow } from '../../db/tables/ledger';
import { withMerchantLock } from '../../db/withMerchantLock';
import { attachToSale } from '../../ledger/attachToSale';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { cancelOtherCodes, isCartPaid } from './carts';
import { insertSale, isSaleRetry } from './insertSale';
import { paySale } from './paySale';

/**
 * The money is already income, so the sale only claims it. Refunds take the merchant's lock too, so a payment can't be
 * claimed twice, or while it is being refunded.
 */
export function sellForStickerPayment(
  { db, clock }: Services,
  member: Member,
  request: SaleRequest,
  paymentId: string,
): Promise<void> {
  return withMerchantLock(db, member.merchantId, async (commit) => {
    if (await isSaleRetry(commit, member, request)) return;

    const now = clock.now();
    const payment = await readUnclaimed(commit, member, paymentId);
    const sale = await insertSale(commit, member, request, now);
    if (payment.gross < sale.total) throw new Refusal('payment_too_small');
    if (await isCartPaid(commit, sale)) throw new Refusal('sale_already_paid');

    await cancelOtherCodes(commit, sale, now);
    await paySale(commit, sale, await attachToSale(commit, payment, sale));
  });
}

async function readUnclaimed(commit: Commit, { merchantId }: Member, id: string): Promise<TransactionRow> {
  const payment = await commit.selectFrom('transactions').selectAll().where('id', '=', id).executeTakeFirst();
  if (payment?.merchantId !== merchantId || payment.type !== 'qris_in') throw new Refusal('not_found');
  if (payment.refundId) throw new Refusal('already_refunded');
  if (payment.sourceId || payment.saleId) throw new Refusal('payment_already_used');
  return payment;
}
