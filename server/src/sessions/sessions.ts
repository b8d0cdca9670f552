import type { Role } from '@qris/core/api/auth';
import dayjs from 'dayjs';
import { randomUUID } from 'node:crypto';
import type { Commit, Database } from '../db/database';
import { wakeStreams } from '../events/wakeStreams';
import type { Services } from '../services';
import { hashToken, newToken } from './tokens';

export type Member = { uid: string; sessionId: string; merchantId: string; role: Role };
export type Session = { id: string; uid: string; phone: string; member: Member | null };

const MAX_UNUSED_DAYS = 30;
/** Use is recorded no more often than this, so that most requests write nothing. */
const RECORD_USE_MINUTES = 5;

/** Returns the token, which is not stored. */
export async function startSession(db: Database, uid: string, now: Date): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ id: randomUUID(), uid, tokenHash: hashToken(token), lastUsedAt: now, createdAt: now })
    .execute();
  return token;
}

/** Null if the token is unknown or its session has ended. Membership is read afresh each time. */
export async function resumeSession({ db, clock }: Services, token: string): Promise<Session | null> {
  const now = clock.now();
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.uid')
    .leftJoin('members', (join) => join.onRef('members.uid', '=', 'sessions.uid').on('members.active', '=', true))
    .select(['sessions.id', 'sessions.uid', 'sessions.lastUsedAt', 'users.phone', 'members.merchantId', 'members.role'])
    .where('tokenHash', '=', hashToken(token))
    .where('lastUsedAt', '>', sessionCutoff(now))
    .executeTakeFirst();
  if (!row) return null;

  if (dayjs(now).diff(row.lastUsedAt, 'minutes') >= RECORD_USE_MINUTES) {
    await db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', row.id).execute();
  }

  const { id, uid, phone, merchantId, role } = row;
  return { id, uid, phone, member: merchantId && role ? { uid, sessionId: id, merchantId, role } : null };
}

/** A stream checks its session whenever it is woken, so waking the shop's streams closes this session's. */
export async function endSession(db: Database, session: Session): Promise<void> {
  await db.transaction().execute(async (commit) => {
    await commit.deleteFrom('sessions').where('id', '=', session.id).execute();
    if (session.member) await wakeStreams(commit, session.member.merchantId);
  });
}

export async function endOtherSessions(commit: Commit, session: Session): Promise<void> {
  await commit.deleteFrom('sessions').where('uid', '=', session.uid).where('id', '<>', session.id).execute();
  if (session.member) await wakeStreams(commit, session.member.merchantId);
}

/** A session that hasn't been used since this time has ended. */
export function sessionCutoff(now: Date): Date {
  return dayjs(now).subtract(MAX_UNUSED_DAYS, 'days').toDate();
}
