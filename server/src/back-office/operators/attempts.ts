import { formatTime } from '@qris/core/rules/jakartaTime';
import dayjs from 'dayjs';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { Refusal } from '../../Refusal';

const MAX_ATTEMPTS = 5;
const LOCK_MINUTES = 15;

/**
 * Counts an attempt before it is judged, so that parallel guesses are counted too, and returns how many are left.
 * Every address is counted, so a lock doesn't reveal which ones belong to operators.
 */
export async function spendAttempt(db: Database, email: string, now: Date): Promise<number> {
  const forgottenBefore = dayjs(now).subtract(LOCK_MINUTES, 'minutes').toDate();
  await db.deleteFrom('operatorAttempts').where('judgedAt', '<=', forgottenBefore).execute();

  const { count, judgedAt } = await db
    .insertInto('operatorAttempts')
    .values({ email, count: 1, judgedAt: now })
    .onConflict((conflict) =>
      conflict.column('email').doUpdateSet({
        count: sql`operator_attempts.count + 1`,
        // An attempt during a lock doesn't lengthen it.
        judgedAt: sql`case when operator_attempts.count < ${MAX_ATTEMPTS} then ${now} else operator_attempts.judged_at end`,
      }),
    )
    .returning(['count', 'judgedAt'])
    .executeTakeFirstOrThrow();
  if (count > MAX_ATTEMPTS) throw lockedSince(judgedAt);
  return MAX_ATTEMPTS - count;
}

export async function forgetAttempts(db: Database, email: string): Promise<void> {
  await db.deleteFrom('operatorAttempts').where('email', '=', email).execute();
}

export function lockedSince(start: Date): Refusal {
  const end = dayjs(start).add(LOCK_MINUTES, 'minutes').toDate();
  return new Refusal('sign_in_locked', { message: `Too many wrong tries. Try again after ${formatTime(end, 'en')}.` });
}
