import type { Shift } from '@qris/core/api/shifts';
import { sql } from 'kysely';

/**
 * For a row of `shifts`. It is worked out when read, so a sale that is synced after the closing still counts.
 * A later void doesn't change a closed shift, since that cash was in the drawer when it was counted.
 */
export const cashSalesOfShift = sql<Shift['cashSales']>`(
  select json_build_object('count', count(*), 'total', coalesce(sum(gross), 0))
  from transactions as sales
  where sales.merchant_id = shifts.merchant_id
    and sales.type = 'cash_in'
    and sales.created_at between shifts.opened_at and coalesce(shifts.closed_at, 'infinity')
    and sales.cashier_uid = shifts.cashier_uid
    and (sales.refund_id is null or (select created_at from refunds where id = sales.refund_id) > shifts.closed_at)
)`;
