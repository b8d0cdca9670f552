import dayjs from 'dayjs';
import { timingSafeEqual } from 'node:crypto';
import type { SignInCodeRow } from '../../db/tables/signInCodes';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import { codeExpiresAt, hashCode, lockedOut } from './codes';

const MAX_FAILURES = 5;
const LOCKOUT_MINUTES = 10;

type Verdict = { refusal?: Refusal; change?: Partial<SignInCodeRow> };

/** Uses up the number's code, or refuses. The row's lock makes parallel guesses take turns, so each one is counted. */
export async function consumeCode({ db, clock, settings }: Services, phone: string, code: string): Promise<void> {
  const guessHash = hashCode(settings.secret, phone, code);

  const refusal = await db.transaction().execute(async (commit) => {
    const row = await commit
      .selectFrom('signInCodes')
      .selectAll()
      .where('phone', '=', phone)
      .forUpdate()
      .executeTakeFirst();
    if (!row) return new Refusal('invalid_code');

    const verdict = judgeGuess(row, guessHash, clock.now());
    if (verdict.change)
      await commit.updateTable('signInCodes').set(verdict.change).where('phone', '=', phone).execute();
    return verdict.refusal;
  });
  // Thrown only after the commit, which it would otherwise roll back along with the failure count.
  if (refusal) throw refusal;
}

function judgeGuess(row: SignInCodeRow, guessHash: Buffer, now: Date): Verdict {
  if (row.lockedUntil && now < row.lockedUntil) return { refusal: lockedOut(row.lockedUntil) };
  if (!row.codeHash) return { refusal: new Refusal('invalid_code') };
  if (now >= codeExpiresAt(row.sentAt)) return { refusal: new Refusal('code_expired') };
  if (timingSafeEqual(guessHash, row.codeHash)) {
    return { change: { codeHash: null, failureCount: 0, unusedCount: row.unusedCount - 1 } };
  }

  const failureCount = row.failureCount + 1;
  if (failureCount < MAX_FAILURES) return { refusal: new Refusal('invalid_code'), change: { failureCount } };

  const lockedUntil = dayjs(now).add(LOCKOUT_MINUTES, 'minutes').toDate();
  return { refusal: lockedOut(lockedUntil), change: { codeHash: null, failureCount: 0, lockedUntil } };
}
