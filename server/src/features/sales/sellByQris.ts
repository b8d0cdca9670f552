import type { SaleRequest } from '@qris/core/api/sales';
import type { QrOrderRow } from '../../db/tables/payments';
import { withMerchantLock } from '../../db/withMerchantLock';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { requireActive } from '../merchant/merchant';
import { insertOrder } from '../qr-orders/insertOrder';
import { prepareCode } from '../qr-orders/prepareCode';
import { cancelOtherCodes, isCartPaid } from './carts';
import { insertSale, isSaleRetry } from './insertSale';

/** The sale is stored with its order, so it counts when it is paid even if the phone has died by then. */
export async function sellByQris(services: Services, member: Member, request: SaleRequest): Promise<void> {
  const newOrder = await storeWithOrder(services, member, request);
  if (newOrder) await prepareCode(services, newOrder);
}

/** Null when an earlier try of the same request stored it. */
function storeWithOrder({ db, clock }: Services, member: Member, request: SaleRequest): Promise<QrOrderRow | null> {
  return withMerchantLock(db, member.merchantId, async (commit, merchant) => {
    if (await isSaleRetry(commit, member, request)) return null;
    const activeMerchant = requireActive(merchant);

    const now = clock.now();
    const sale = await insertSale(commit, member, request, now);
    if (await isCartPaid(commit, sale)) throw new Refusal('sale_already_paid');
    if (sale.replacesSaleId) await cancelOtherCodes(commit, sale, now);

    const order = { id: sale.id, amount: sale.total, note: null, createdBy: sale.cashierUid };
    return insertOrder(commit, activeMerchant, order, now);
  });
}
