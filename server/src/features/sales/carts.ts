import type { Commit } from '../../db/database';
import type { SaleRow } from '../../db/tables/sales';
import { cancelIfOpen } from '../qr-orders/orders';

/** Whether this sale, or another charge of the same cart, has been paid. */
export async function isCartPaid(commit: Commit, { merchantId, cartId }: SaleRow): Promise<boolean> {
  const paid = await commit
    .selectFrom('sales')
    .select('id')
    .where('merchantId', '=', merchantId)
    .where('cartId', '=', cartId)
    .where('countsGoods', '=', true)
    .executeTakeFirst();
  return paid !== undefined;
}

/** Cancels the open codes of the cart's earlier charges, so that the customer can't pay twice. */
export async function cancelReplacedCodes(commit: Commit, sale: SaleRow, now: Date): Promise<void> {
  if (!sale.replacesSaleId) return;
  const orders = await commit
    .selectFrom('sales')
    .innerJoin('qrOrders', 'qrOrders.id', 'sales.id')
    .selectAll('qrOrders')
    .where('sales.merchantId', '=', sale.merchantId)
    .where('cartId', '=', sale.cartId)
    .where('method', '=', 'qris')
    .execute();
  for (const order of orders) await cancelIfOpen(commit, order, now);
}
