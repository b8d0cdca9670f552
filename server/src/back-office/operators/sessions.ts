import dayjs from 'dayjs';
import type { Commit, Database } from '../../db/database';
import type { Services } from '../../services';
import { hashToken, newToken } from '../../sessions/tokens';

export type Operator = { id: string; email: string };

/** One working day, and less at a desk that was left. */
const MAX_SESSION_HOURS = 12;
const MAX_IDLE_MINUTES = 60;

/** Returns the token, which is not stored. */
export async function startOperatorSession(commit: Commit, operatorId: string, now: Date): Promise<string> {
  await commit.deleteFrom('operatorSessions').where('createdAt', '<=', earliestLiveStart(now)).execute();

  const token = newToken();
  await commit
    .insertInto('operatorSessions')
    .values({ tokenHash: hashToken(token), operatorId, lastUsedAt: now, createdAt: now })
    .execute();
  return token;
}

export async function resumeOperatorSession({ db, clock }: Services, token: string): Promise<Operator | null> {
  const now = clock.now();
  const operator = await db
    .updateTable('operatorSessions')
    .from('operators')
    .set({ lastUsedAt: now })
    .whereRef('operators.id', '=', 'operatorId')
    .where('tokenHash', '=', hashToken(token))
    .where('operatorSessions.createdAt', '>', earliestLiveStart(now))
    .where('lastUsedAt', '>', dayjs(now).subtract(MAX_IDLE_MINUTES, 'minutes').toDate())
    .returning(['operators.id', 'operators.email'])
    .executeTakeFirst();
  return operator ?? null;
}

export async function endOperatorSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('operatorSessions').where('tokenHash', '=', hashToken(token)).execute();
}

function earliestLiveStart(now: Date): Date {
  return dayjs(now).subtract(MAX_SESSION_HOURS, 'hours').toDate();
}
