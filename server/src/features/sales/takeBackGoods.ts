import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { sql } from 'kysely';
import { rowsOf } from '../../db/bulk';
import type { Commit } from '../../db/database';
import type { TransactionRow } from '../../db/tables/ledger';
import type { SaleRow } from '../../db/tables/sales';
import { hasOrder } from './getSale';

/** After a refund, uncounts a cart's goods, unless another payment for it stands. It needs the merchant's lock. */
export async function takeBackGoods(commit: Commit, merchantId: string, saleId: string): Promise<void> {
  const sales = await commit
    .selectFrom('sales')
    .selectAll()
    .where('merchantId', '=', merchantId)
    .where('cartId', '=', commit.selectFrom('sales').select('cartId').where('id', '=', saleId))
    .execute();
  const counted = sales.find((sale) => sale.countsGoods);
  const payments = await paymentsFor(commit, sales);
  const countedPayment = payments.find(({ id }) => id === counted?.transactionId);
  if (!counted || !countedPayment || payments.some(stands)) return;

  await commit.updateTable('sales').set({ countsGoods: false }).where('id', '=', counted.id).execute();
  await takeFromDailyGoods(commit, counted, jakartaDay(countedPayment.createdAt));
}

function stands({ refundStatus, oddities }: TransactionRow): boolean {
  return refundStatus !== 'success' && !oddities.includes('underpaid');
}

async function paymentsFor(commit: Commit, sales: SaleRow[]): Promise<TransactionRow[]> {
  const transactionIds = sales.flatMap((sale) => sale.transactionId ?? []);
  const orderIds = sales.filter(hasOrder).map((sale) => sale.id);
  const { rows } = await sql<TransactionRow>`
    select * from transactions where id = any(${transactionIds}) or qr_order_id = any(${orderIds})`.execute(commit);
  return rows;
}

async function takeFromDailyGoods(commit: Commit, sale: SaleRow, day: string): Promise<void> {
  await sql`
    update daily_goods as goods set quantity = goods.quantity - sold.quantity, gross = goods.gross - sold.gross
    from (
      select "productId", sum(qty) as quantity, sum(price * qty) as gross
      from ${rowsOf(sale.items)} as items ("productId" uuid, price bigint, qty integer)
      group by "productId"
    ) as sold
    where merchant_id = ${sale.merchantId} and day = ${day} and method = ${sale.method} and product_id = "productId"
  `.execute(commit);
}
