import type { BestSeller } from '@qris/core/api/reports';
import type { TransactionFilter } from '@qris/core/api/transactions';
import { sql } from 'kysely';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { methodOfType, typesMatching } from '../transactions/typesMatching';
import { isDayWithin } from './isDayWithin';

const BEST_SELLERS = 10;

/** A product goes by its present name or, if it was never in the shop's list, by a name that it was sold under. */
export async function getBestSellers(
  { db }: Services,
  { merchantId, role }: Member,
  filter: TransactionFilter,
): Promise<BestSeller[]> {
  const saleTypes = typesMatching(role, filter).filter((type) => type === 'qris_in' || type === 'cash_in');
  const methods = saleTypes.map((type) => methodOfType[type]);
  const { rows } = await sql<BestSeller>`
    select product_id, coalesce(products.name, sold.name) as name, quantity, gross
    from (
      select product_id, max(name) as name, sum(quantity) as quantity, sum(gross) as gross
      from daily_goods
      where merchant_id = ${merchantId} and ${isDayWithin(filter)} and method = any(${methods})
      group by product_id
      having sum(quantity) > 0
      order by quantity desc, gross desc, product_id
      limit ${BEST_SELLERS}
    ) as sold
    left join products on products.id = product_id and products.merchant_id = ${merchantId}
    order by quantity desc, gross desc, product_id`.execute(db);
  return rows;
}
