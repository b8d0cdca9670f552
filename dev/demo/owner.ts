import { randomUUID } from 'node:crypto';
import type { Database } from '../../server/src/db/database';
import type { Member } from '../../server/src/sessions/sessions';
import { DEMO_NMID } from './Demo';

/** The caller that an owner's operations take. Nobody is signed in, so the session is made up. */
export async function demoOwner(db: Database): Promise<Member> {
  const shop = await db.selectFrom('merchants').selectAll().where('nmid', '=', DEMO_NMID).executeTakeFirstOrThrow();
  return { uid: shop.ownerUid, sessionId: randomUUID(), merchantId: shop.id, role: 'owner' };
}
