import dayjs from 'dayjs';
import type { Services } from '../../services';

const BATCH_SIZE = 1_000;
/** By then the code, any lockout and the daily cap have all run out. */
const KEEP_HOURS = 24;

/** Due work. It leaves no trace of a number that asked for a code and never signed in. */
export async function forgetOldCodes({ db, clock }: Services): Promise<boolean> {
  const old = db
    .selectFrom('signInCodes')
    .select('phone')
    .where('sentAt', '<=', dayjs(clock.now()).subtract(KEEP_HOURS, 'hours').toDate())
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  const { numDeletedRows } = await db.deleteFrom('signInCodes').where('phone', 'in', old).executeTakeFirstOrThrow();
  return numDeletedRows >= BATCH_SIZE;
}
