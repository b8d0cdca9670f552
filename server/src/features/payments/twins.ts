import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { sql, type RawBuilder } from 'kysely';
import { rowsOf } from '../../db/bulk';
import type { Commit } from '../../db/database';
import { openCase } from '../cases/openCase';
import type { Arrival } from './findPayee';

/**
 * A twin is a new reference with the shop, RRN, amount and day of an earlier payment. It is nearly surely that payment
 * under another name. The commit that runs this query must hold the merchants' locks already.
 */
export function selectTwins(arrivals: Arrival[], now: Date): RawBuilder<{ reference: string }> {
  const rows = arrivals.map(({ payee, payment: { reference, rrn, amount, paidAt } }) => ({
    reference,
    rrn,
    amount,
    shop: payee?.id,
    position: arrivals.findIndex(({ payment }) => payment.reference === reference), // Repeats share the first's.
    day: jakartaDay(paidAt ?? now),
  }));
  return sql`
    with arrived as (
      select * from ${rowsOf(rows)} as given (reference text, rrn text, amount bigint, shop uuid, day date, position integer)
    )
    select arrived.reference
    from arrived,
    lateral (
      select from transactions as credited
      where merchant_id = shop
        and right(reference_of(coalesce(credited.rrn, credited.reference), sale_id), 4) = right(lower(arrived.rrn), 4)
        and credited.rrn = arrived.rrn and gross = amount and (created_at at time zone 'Asia/Jakarta')::date = day
      union all
      select from arrived as earlier
      where (earlier.shop, earlier.rrn, earlier.amount, earlier.day) = (arrived.shop, arrived.rrn, arrived.amount, arrived.day)
        and earlier.position < arrived.position
      limit 1
    ) as twin
    where (select reference from payments where reference = arrived.reference) is null`;
}

export async function reportTwins(commit: Commit, twins: Arrival[], now: Date): Promise<void> {
  for (const { payment, payee } of twins) {
    const merchantId = payee?.id ?? null;
    await openCase(
      commit,
      { kind: 'possible_duplicate', subject: payment.reference, merchantId, details: payment },
      now,
    );
  }
}
