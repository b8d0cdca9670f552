import { normalizePhone } from '@qris/core/rules/phone';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';
import type { MerchantRow } from '../../db/tables/people';
import { Refusal } from '../../Refusal';
import { PAGE_LIMIT, toPage, type Paged } from '../../db/paging';
import { writeTimeCursor, type TimeCursor } from '../../db/timeCursor';

export type MerchantWithOwner = MerchantRow & { ownerPhone: string };

export function getMerchant(db: Database, id: string): Promise<MerchantWithOwner> {
  return db
    .selectFrom('merchants')
    .innerJoin('users', 'users.id', 'merchants.ownerUid')
    .selectAll('merchants')
    .select('users.phone as ownerPhone')
    .where('merchants.id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

/** Newest first. An empty search finds them all. */
export async function findMerchants(db: Database, search: string, after?: TimeCursor): Promise<Paged<MerchantRow>> {
  let query = db.selectFrom('merchants').selectAll().orderBy('createdAt', 'desc').orderBy('id', 'desc');
  if (search !== '') query = query.where(matches(search));
  if (after) query = query.where(sql<boolean>`(created_at, id) < (${after.time}, ${after.key})`);

  return toPage(await query.limit(PAGE_LIMIT).execute(), ({ createdAt, id }) => writeTimeCursor(createdAt, id));
}

/**
 * Each of the four has an index. The matches are gathered first, because PostgreSQL would otherwise walk every merchant
 * by age in the hope of filling the page early.
 */
function matches(search: string): RawBuilder<boolean> {
  const words = search.match(/[\p{L}\p{N}]+/gu) ?? [];
  const startsOfWords = words.map((word) => `${word}:*`).join(' & ');
  return sql`id = any(array(
    select id from merchants
    where nmid = ${search.toUpperCase()}
    or acquirer_merchant_id = ${search}
    or owner_uid = (select id from users where phone = ${normalizePhone(search)})
    or merchant_words(business_name, city, owner_name) @@ to_tsquery('simple', ${startsOfWords})
  ))`;
}
