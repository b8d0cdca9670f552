import { sql, type NotNull } from 'kysely';
import type { Database } from '../../db/database';
import type { MerchantRow } from '../../db/tables/people';
import { PAGE_LIMIT, toPage, type Paged } from '../../db/paging';
import { writeTimeCursor, type TimeCursor } from '../../db/timeCursor';

export type Applicant = MerchantRow & { reviewRequestedAt: Date };

/** The applications that wait for an operator, oldest first. */
export async function readQueue(db: Database, after?: TimeCursor): Promise<Paged<Applicant>> {
  let query = db
    .selectFrom('merchants')
    .selectAll()
    .where('reviewRequestedAt', 'is not', null)
    .$narrowType<{ reviewRequestedAt: NotNull }>()
    .orderBy('reviewRequestedAt')
    .orderBy('id');
  if (after) query = query.where(sql<boolean>`(review_requested_at, id) > (${after.time}, ${after.key})`);

  return toPage(await query.limit(PAGE_LIMIT).execute(), (row) => writeTimeCursor(row.reviewRequestedAt, row.id));
}
