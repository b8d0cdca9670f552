import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { sql } from 'kysely';
import { rowsOf } from '../../db/bulk';
import type { Commit } from '../../db/database';
import type { TransactionRow } from '../../db/tables/ledger';
import type { SaleRow } from '../../db/tables/sales';

/** Marks a sale paid and, unless the payment is an extra one, counts its goods. It needs the merchant's lock. */
export async function paySale(commit: Commit, sale: SaleRow, payment: TransactionRow): Promise<void> {
  const countsGoods = !payment.oddities.includes('extra');
  await commit.updateTable('sales').set({ transactionId: payment.id, countsGoods }).where('id', '=', sale.id).execute();
  if (countsGoods) await addToDailyGoods(commit, sale, jakartaDay(payment.createdAt));
}

async function addToDailyGoods(commit: Commit, sale: SaleRow, day: string): Promise<void> {
  await sql`
    insert into daily_goods as goods (merchant_id, day, method, product_id, name, quantity, gross)
    select ${sale.merchantId}, ${day}, ${sale.method}, "productId", min(name), sum(qty), sum(price * qty)
    from ${rowsOf(sale.items)} as items ("productId" uuid, name text, price bigint, qty integer)
    where "productId" is not null
    group by "productId"
    on conflict (merchant_id, day, method, product_id) do update set
      name = excluded.name,
      quantity = goods.quantity + excluded.quantity,
      gross = goods.gross + excluded.gross`.execute(commit);
}
