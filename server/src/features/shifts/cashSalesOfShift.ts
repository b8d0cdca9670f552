import type { Shift } from '@qris/core/api/shifts';
import { sql } from 'kysely';

/** A shift that was left open takes no sales once its cashier has begun another. */
const untilNextShift = sql`(
  select min(later.opened_at) - interval '1 millisecond'
  from shifts as later
  where later.merchant_id = shifts.merchant_id and later.cashier_uid = shifts.cashier_uid and later.opened_at > shifts.opened_at
)`;

/**
 * For a row of `shifts`. It is worked out when read, so a sale that is synced after the closing still counts.
 * A later void doesn't change a closed shift, since that cash was in the drawer when it was counted.
 */
export const cashSalesOfShift = sql<Shift['cashSales']>`(
  select json_build_object('count', count(*), 'total', coalesce(sum(gross), 0))
  from transactions as sales
  where sales.merchant_id = shifts.merchant_id
    and sales.type = 'cash_in'
    and sales.created_at between shifts.opened_at and least(shifts.closed_at, ${untilNextShift}, 'infinity')
    and sales.cashier_uid = shifts.cashier_uid
    and (sales.refund_id is null or (select created_at from refunds where id = sales.refund_id) > shifts.closed_at)
)`;
