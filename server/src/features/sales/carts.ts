import type { Commit, Database } from '../../db/database';
import type { SaleRow } from '../../db/tables/sales';
import { cancelIfOpen } from '../qr-orders/orders';

/** Whether this sale, or another charge of the same cart, has been paid. */
export async function isCartPaid(commit: Commit, sale: SaleRow): Promise<boolean> {
  return (await findPaidSaleId(commit, sale)) !== null;
}

export async function findPaidSaleId(db: Database, { merchantId, cartId }: SaleRow): Promise<string | null> {
  const paid = await db
    .selectFrom('sales')
    .select('id')
    .where('merchantId', '=', merchantId)
    .where('cartId', '=', cartId)
    .where('countsGoods', '=', true)
    .executeTakeFirst();
  return paid?.id ?? null;
}

/** Cancels the open codes of the cart's other charges, so that the customer can't pay twice. */
export async function cancelOtherCodes(commit: Commit, sale: SaleRow, now: Date): Promise<void> {
  const orders = await commit
    .selectFrom('sales')
    .innerJoin('qrOrders', 'qrOrders.id', 'sales.id')
    .selectAll('qrOrders')
    .where('sales.merchantId', '=', sale.merchantId)
    .where('cartId', '=', sale.cartId)
    .where('sales.id', '!=', sale.id)
    .where('method', '=', 'qris')
    .where('paymentId', 'is', null)
    .execute();
  for (const order of orders) await cancelIfOpen(commit, order, now);
}
