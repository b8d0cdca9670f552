import type { Services } from '../services';
import { sessionCutoff } from './sessions';

const BATCH_SIZE = 1_000;

/** Due work. A session ends by its date alone, so this only frees its row. */
export async function forgetEndedSessions({ db, clock }: Services): Promise<boolean> {
  const ended = db
    .selectFrom('sessions')
    .select('id')
    .where('lastUsedAt', '<=', sessionCutoff(clock.now()))
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  const { numDeletedRows } = await db.deleteFrom('sessions').where('id', 'in', ended).executeTakeFirstOrThrow();
  return numDeletedRows >= BATCH_SIZE;
}
