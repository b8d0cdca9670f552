import type { ShopEvent } from '@qris/core/api/stream';
import { sql } from 'kysely';
import { rowsOf, type Write } from '../db/bulk';
import type { Commit } from '../db/database';

/** Its payload is the id of a shop, or of a soundbox, whose sockets should look again. */
export const EVENTS_CHANNEL = 'shop_events';

export type NewEvent = { merchantId: string; body: ShopEvent };

/** The commit must hold the merchant's lock. */
export async function appendEvent(commit: Commit, merchantId: string, body: ShopEvent): Promise<void> {
  await insertEvents([{ merchantId, body }]).execute(commit);
}

/**
 * Numbers each event after its shop's last. The merchant's lock makes numbers follow the order of commits, so a reader
 * that has seen one number has seen all before it. PostgreSQL sends the notifications on commit, one for each shop.
 */
export function insertEvents(events: NewEvent[]): Write {
  const rows = events.map((event, position) => ({ ...event, position }));
  return sql`
    insert into events (merchant_id, number, body)
    select
      "merchantId",
      (select coalesce(max(number), 0) from events where merchant_id = "merchantId")
        + row_number() over (partition by "merchantId" order by position),
      body
    from ${rowsOf(rows)} as added ("merchantId" uuid, body json, position integer)
    returning pg_notify(${EVENTS_CHANNEL}, merchant_id::text)`;
}
