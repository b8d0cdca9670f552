import { sql } from 'kysely';
import type { Commit } from '../db/database';
import { EVENTS_CHANNEL } from './appendEvents';

/** On commit, has each of the shop's streams, in every process, look again at its session and its events. */
export async function wakeStreams(commit: Commit, merchantId: string): Promise<void> {
  await sql`select pg_notify(${EVENTS_CHANNEL}, ${merchantId})`.execute(commit);
}
