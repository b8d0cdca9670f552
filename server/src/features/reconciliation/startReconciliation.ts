import { jakartaDay, startOfJakartaDay } from '@qris/core/rules/jakartaTime';
import dayjs from 'dayjs';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/database';
import type { Services } from '../../services';

/** In Jakarta, when few shops are open. */
const DAILY_HOUR = 2;

/** Due work carries it out. False if one is under way, or the day has had its own: unique indexes decide both. */
export async function startReconciliation(db: Database, dailyFor: string | null, now: Date): Promise<boolean> {
  const started = await db
    .insertInto('reconciliations')
    .values({ id: randomUUID(), dailyFor, startedAt: now, progressedAt: now, nextCheckAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return started !== undefined;
}

/** Runs begin on the day after the first shop opened. One that was missed starts as soon as a server is up. */
export async function startDailyIfDue({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  const day = jakartaDay(dayjs(now).subtract(DAILY_HOUR, 'hours').toDate());
  const todays = await db.selectFrom('reconciliations').select('id').where('dailyFor', '=', day).executeTakeFirst();
  if (todays) return;

  const olderShop = await db
    .selectFrom('merchants')
    .select('id')
    .where('createdAt', '<', startOfJakartaDay(day))
    .limit(1)
    .executeTakeFirst();
  if (olderShop) await startReconciliation(db, day, now);
}
