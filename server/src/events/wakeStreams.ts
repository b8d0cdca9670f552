import { sql } from 'kysely';
import type { Commit } from '../db/database';
import { EVENTS_CHANNEL } from './appendEvents';

/** On commit, has every process look again at the streams and soundboxes of a shop, or at one soundbox. */
export async function wakeStreams(commit: Commit, id: string): Promise<void> {
  await sql`select pg_notify(${EVENTS_CHANNEL}, ${id})`.execute(commit);
}
