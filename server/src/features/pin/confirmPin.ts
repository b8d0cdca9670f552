import dayjs from 'dayjs';
import type { PinRow } from '../../db/tables/pins';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { matchesHash } from './pinHash';
import { readPin, refuseUntil, updatePin } from './pins';

const MAX_FAILURES = 3;
const LOCK_MINUTES = 30;

type Tally = Pick<PinRow, 'failureCount' | 'lockedUntil'>;

/**
 * Returns only for the right PIN, with the hash that it matched.
 *
 * The slow hash runs outside any lock, and its result is given out only after the guess
 * has been counted under the row's lock. So parallel guesses get three answers between them, like any others.
 */
export async function confirmPin(
  { db, clock, settings }: Services,
  { merchantId }: Member,
  pin: string,
): Promise<string> {
  const now = clock.now();
  const { hash, lockedUntil } = await readPin(db, merchantId);
  refuseUntil('pin_locked', lockedUntil, now);
  const matches = await matchesHash(settings.secret, pin, hash);

  const tally = await db.transaction().execute(async (commit) => {
    const current = await readPin(commit, merchantId);
    refuseUntil('pin_locked', current.lockedUntil, now);
    const isRight = matches && current.hash === hash;
    const next = isRight ? { failureCount: 0, lockedUntil: null } : afterFailure(current, now);
    await updatePin(commit, merchantId, next);
    return next;
  });

  // Thrown only after the commit, which they would otherwise roll back along with the count.
  refuseUntil('pin_locked', tally.lockedUntil, now);
  if (tally.failureCount > 0) throw new Refusal('wrong_pin', { triesLeft: MAX_FAILURES - tally.failureCount });
  return hash;
}

function afterFailure(tally: Tally, now: Date): Tally {
  const failureCount = tally.failureCount + 1;
  if (failureCount < MAX_FAILURES) return { failureCount, lockedUntil: null };
  return { failureCount: 0, lockedUntil: dayjs(now).add(LOCK_MINUTES, 'minutes').toDate() };
}
