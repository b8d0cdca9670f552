import { randomUUID } from 'node:crypto';
import type { Commit } from '../db/database';
import type { Mail } from '../ports/Mailer';

/** The mail goes only if the commit does. Due work sends it, so the caller never waits for a mail server. */
export async function queueMail(commit: Commit, { to, subject, text }: Mail, now: Date): Promise<void> {
  await commit
    .insertInto('outgoingMail')
    .values({ id: randomUUID(), recipient: to, subject, text, nextCheckAt: now, createdAt: now })
    .execute();
}
