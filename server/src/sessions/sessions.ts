import type { Role } from '@qris/core/api/auth';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Database } from '../db/database';
import type { Services } from '../services';

export type Member = { uid: string; sessionId: string; merchantId: string; role: Role };
export type Session = { id: string; uid: string; phone: string; member: Member | null };

/** Returns the token, which is not stored. */
export async function startSession(db: Database, uid: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ id: randomUUID(), uid, tokenHash: hashToken(token), lastUsedAt: now, createdAt: now })
    .execute();
  return token;
}

export async function findSession({ db }: Services, token: string): Promise<Session | null> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.uid')
    .leftJoin('members', (join) => join.onRef('members.uid', '=', 'sessions.uid').on('members.active', '=', true))
    .select(['sessions.id', 'sessions.uid', 'users.phone', 'members.merchantId', 'members.role'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!row) return null;

  const { id, uid, phone, merchantId, role } = row;
  return { id, uid, phone, member: merchantId && role ? { uid, sessionId: id, merchantId, role } : null };
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
