import dayjs from 'dayjs';
import { sql, type Updateable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/database';
import type { SoundboxesTable, SoundboxRow } from '../../db/tables/soundboxes';
import type { SoundboxCredentials } from '../../ports/SoundboxChannel';
import { hashToken } from '../../sessions/tokens';

/** Each process vouches this often for the devices connected to it. */
export const VOUCH_SECONDS = 20;
const OFFLINE_AFTER_SECONDS = 3 * VOUCH_SECONDS;

export type Connection = { soundboxId: string; connectionId: string };

export function isOnline({ connectionId, lastSeen }: SoundboxRow, now: Date): boolean {
  return connectionId !== null && dayjs(now).diff(lastSeen, 'seconds') < OFFLINE_AFTER_SECONDS;
}

/** Null for wrong credentials. The new connection replaces any earlier one. */
export async function recordConnection(
  db: Database,
  { serial, secret }: SoundboxCredentials,
  now: Date,
): Promise<Connection | null> {
  const connectionId = randomUUID();
  const soundbox = await db
    .updateTable('soundboxes')
    .set({ connectionId, lastSeen: now })
    .where('serial', '=', serial)
    .where('secretHash', '=', hashToken(secret))
    .returning('id')
    .executeTakeFirst();
  return soundbox ? { soundboxId: soundbox.id, connectionId } : null;
}

/** Leaves alone a device that has connected again since. */
export async function updateConnected(
  db: Database,
  connections: Connection[],
  change: Updateable<SoundboxesTable>,
): Promise<void> {
  if (connections.length === 0) return;
  await db
    .updateTable('soundboxes')
    .set(change)
    .where(sql<boolean>`id = any(${connections.map(({ soundboxId }) => soundboxId)})`)
    .where(sql<boolean>`connection_id = any(${connections.map(({ connectionId }) => connectionId)})`)
    .execute();
}
