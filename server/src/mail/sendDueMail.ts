import dayjs from 'dayjs';
import { backOff } from '../due-work/backOff';
import { followUpDue, release } from '../due-work/claims';
import type { Services } from '../services';

const FIRST_RETRY_SECONDS = 60;
/** Outlasts a mail server that is down for a long weekend. */
const GIVE_UP_DAYS = 4;

export function sendDueMail(services: Services): Promise<boolean> {
  return followUpDue(services, 'outgoingMail', (id) => sendMail(services, id));
}

async function sendMail({ db, clock, log, mailer }: Services, id: string): Promise<void> {
  const row = await db.selectFrom('outgoingMail').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const outcome = await mailer.send(id, { to: row.recipient, subject: row.subject, text: row.text });

  const now = clock.now();
  if (outcome.kind === 'unknown' && dayjs(now).diff(row.createdAt, 'days') < GIVE_UP_DAYS) {
    return release(db, 'outgoingMail', id, backOff(row.createdAt, now, FIRST_RETRY_SECONDS));
  }
  if (outcome.kind !== 'succeeded') log.warn({ id, outcome: outcome.kind }, 'Gave up on a mail');
  await db.deleteFrom('outgoingMail').where('id', '=', id).execute();
}
