import type { SignIn } from '@qris/core/api/auth';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/database';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import { resumeSession, startSession } from '../../sessions/sessions';
import { toAccount } from './account';
import { consumeCode } from './consumeCode';

export async function signIn(services: Services, phone: string, code: string): Promise<SignIn> {
  const { db, clock } = services;
  await consumeCode(services, phone, code);
  const uid = await findOrCreateUser(db, phone, clock.now());
  const token = await startSession(db, uid, clock.now());

  const session = await resumeSession(services, token);
  if (!session) throw new Refusal('signed_out');
  return { ...toAccount(session), token };
}

export async function findOrCreateUser(db: Database, phone: string, now: Date): Promise<string> {
  const user = await db
    .insertInto('users')
    .values({ id: randomUUID(), phone, createdAt: now })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone })) // Changes nothing, and returns the row.
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}
