import { CODE_LENGTH, type CodeSent } from '@qris/core/api/auth';
import { endOfJakartaDay, jakartaDay } from '@qris/core/rules/jakartaTime';
import dayjs from 'dayjs';
import { randomInt } from 'node:crypto';
import type { Database } from '../../db/database';
import type { SignInCodeRow } from '../../db/tables/signInCodes';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import { codeExpiresAt, hashCode, lockedOut } from './codes';

const RESEND_WAIT_SECONDS = 60;
/** Bounds both what a stranger can make us spend on messages, and how many guesses a day they get. */
const MAX_UNUSED_CODES_A_DAY = 10;

/** Never looks at accounts, so the reply can't reveal whether a number has one. */
export async function sendCode(
  { db, clock, otpSender, settings, log }: Services,
  phone: string,
  callerAddress: string,
): Promise<CodeSent> {
  const now = clock.now();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codeHash = hashCode(settings.secret, phone, code);

  const previous = await storeCode(db, phone, codeHash, now);
  // After a time-out the message may still arrive, so only a refusal takes the code back.
  const outcome = await otpSender.send(phone, code, callerAddress);
  if (outcome.kind === 'refused') {
    log.warn({ reason: outcome.message }, "A sign-in code couldn't be sent");
    await takeCodeBack(db, codeHash, previous);
    throw new Refusal('code_not_sent');
  }
  return { phone, expiresAt: codeExpiresAt(now).toISOString(), resendAt: resendAt(now).toISOString() };
}

/** Returns the number's row as it was. The row's lock makes parallel requests take turns, in every process. */
function storeCode(db: Database, phone: string, codeHash: Buffer, now: Date): Promise<SignInCodeRow> {
  return db.transaction().execute(async (commit) => {
    const previous = await commit
      .insertInto('signInCodes')
      .values({ phone, sentAt: now })
      .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone })) // Changes nothing, and locks the row.
      .returningAll()
      .executeTakeFirstOrThrow();
    checkMaySend(previous, now);

    await commit
      .updateTable('signInCodes')
      .set({ codeHash, sentAt: now, unusedCount: unusedToday(previous, now) + 1 })
      .where('phone', '=', phone)
      .execute();
    return previous;
  });
}

/** Leaves the number as if it hadn't asked: an earlier code still works, and nothing is counted. */
async function takeCodeBack(db: Database, codeHash: Buffer, previous: SignInCodeRow): Promise<void> {
  await db
    .updateTable('signInCodes')
    .set({ codeHash: previous.codeHash, sentAt: previous.sentAt, unusedCount: previous.unusedCount })
    .where('phone', '=', previous.phone)
    .where('codeHash', '=', codeHash)
    .execute();
}

function checkMaySend(row: SignInCodeRow, now: Date): void {
  if (row.lockedUntil && now < row.lockedUntil) throw lockedOut(row.lockedUntil);
  if (unusedToday(row, now) >= MAX_UNUSED_CODES_A_DAY) {
    throw new Refusal('too_many_codes', { retryAt: endOfJakartaDay(jakartaDay(now)).toISOString() });
  }
  if (row.codeHash && now < resendAt(row.sentAt)) {
    throw new Refusal('resend_too_soon', { retryAt: resendAt(row.sentAt).toISOString() });
  }
}

function unusedToday(row: SignInCodeRow, now: Date): number {
  return jakartaDay(row.sentAt) === jakartaDay(now) ? row.unusedCount : 0;
}

function resendAt(sentAt: Date): Date {
  return dayjs(sentAt).add(RESEND_WAIT_SECONDS, 'seconds').toDate();
}
