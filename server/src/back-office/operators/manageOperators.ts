import { randomBytes, randomUUID } from 'node:crypto';
import type { TOTP } from 'otpauth';
import type { AuditAction, OperatorRow } from '../../db/tables/operators';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import { writeAudit } from '../writeAudit';
import { forgetAttempts } from './attempts';
import { authenticatorFor, hashPassword } from './credentials';

/** The part of the services that the command line has. */
export type OperatorServices = Pick<Services, 'db' | 'clock'> & { settings: { secret: string } };

/** Returns what to put in the operator's authenticator app. */
export async function createOperator(services: OperatorServices, email: string, password: string): Promise<TOTP> {
  const { db, clock, settings } = services;
  const credentials = await newCredentials(settings.secret, password);
  await db.transaction().execute(async (commit) => {
    const created = await commit
      .insertInto('operators')
      .values({ id: randomUUID(), email, ...credentials, active: true, createdAt: clock.now() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) throw new Refusal('invalid_request', { message: `${email} is already an operator` });
    await writeAudit(commit, { operator: null, action: 'operator_created', detail: email }, clock.now());
  });
  return authenticatorFor(settings.secret, { email, ...credentials });
}

/** Replaces the password and the authenticator, and lets a locked or disabled operator in again. */
export async function resetOperator(services: OperatorServices, email: string, password: string): Promise<TOTP> {
  const credentials = await newCredentials(services.settings.secret, password);
  await changeOperator(services, email, { ...credentials, active: true }, 'operator_reset');
  return authenticatorFor(services.settings.secret, { email, ...credentials });
}

/** The row stays, because the audit log names it. */
export function disableOperator(services: OperatorServices, email: string): Promise<void> {
  return changeOperator(services, email, { active: false }, 'operator_disabled');
}

/** Also signs the operator out everywhere. */
function changeOperator(
  { db, clock }: OperatorServices,
  email: string,
  change: Partial<OperatorRow>,
  action: AuditAction,
): Promise<void> {
  return db.transaction().execute(async (commit) => {
    const changed = await commit
      .updateTable('operators')
      .set(change)
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirst();
    if (!changed) throw new Refusal('not_found', { message: `${email} is not an operator` });

    await commit.deleteFrom('operatorSessions').where('operatorId', '=', changed.id).execute();
    await forgetAttempts(commit, email);
    await writeAudit(commit, { operator: null, action, detail: email }, clock.now());
  });
}

type Credentials = Pick<OperatorRow, 'passwordHash' | 'authenticatorSalt' | 'lastCodeStep'>;

async function newCredentials(secret: string, password: string): Promise<Credentials> {
  return { passwordHash: await hashPassword(secret, password), authenticatorSalt: randomBytes(32), lastCodeStep: 0 };
}
