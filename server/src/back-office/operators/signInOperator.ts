import type { OperatorRow } from '../../db/tables/operators';
import type { Services } from '../../services';
import { FormProblem } from '../../web/rejection';
import { writeAudit } from '../writeAudit';
import { forgetAttempts, lockedSince, spendAttempt } from './attempts';
import { authenticatorFor, hashPassword, stepOfCode, verifyPassword } from './credentials';
import { startOperatorSession } from './sessions';

type Attempt = { email: string; password: string; code: string };

/** Returns a session's token. A refusal never says which of the three parts was wrong. */
export async function signInOperator(services: Services, attempt: Attempt): Promise<string> {
  const { db, clock } = services;
  const now = clock.now();
  const attemptsLeft = await spendAttempt(db, attempt.email, now);

  const operator = await db
    .selectFrom('operators')
    .selectAll()
    .where('email', '=', attempt.email)
    .where('active', '=', true)
    .executeTakeFirst();
  const codeStep = await judge(services, operator, attempt);
  if (operator && codeStep !== null) return admit(services, operator, codeStep);

  if (attemptsLeft > 0) throw new FormProblem('The email, password or code is wrong.');
  if (operator) await db.transaction().execute((commit) => writeAudit(commit, { operator, action: 'locked_out' }, now));
  throw lockedSince(now);
}

/** The code's step, if the password and the code are both right. */
async function judge(
  { clock, settings }: Services,
  operator: OperatorRow | undefined,
  attempt: Attempt,
): Promise<number | null> {
  if (!operator) {
    await hashPassword(settings.secret, attempt.password); // So that an unknown address takes as long as a known one.
    return null;
  }
  if (!(await verifyPassword(settings.secret, operator.passwordHash, attempt.password))) return null;
  return stepOfCode(authenticatorFor(settings.secret, operator), attempt.code, clock.now());
}

function admit({ db, clock }: Services, operator: OperatorRow, codeStep: number): Promise<string> {
  return db.transaction().execute(async (commit) => {
    // One statement uses the code up, and makes sure that the operator wasn't reset or disabled meanwhile.
    const admitted = await commit
      .updateTable('operators')
      .set({ lastCodeStep: codeStep })
      .where('id', '=', operator.id)
      .where('lastCodeStep', '<', codeStep)
      .where('passwordHash', '=', operator.passwordHash)
      .where('active', '=', true)
      .returning('id')
      .executeTakeFirst();
    if (!admitted) throw new FormProblem('This code has been used. Wait for the next one.');

    await forgetAttempts(commit, operator.email);
    await writeAudit(commit, { operator, action: 'signed_in' }, clock.now());
    return startOperatorSession(commit, operator.id, clock.now());
  });
}
