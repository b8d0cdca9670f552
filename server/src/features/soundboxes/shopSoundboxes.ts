import type { Soundbox } from '@qris/core/api/soundboxes';
import { randomUUID } from 'node:crypto';
import type { Commit, Database } from '../../db/database';
import type { SoundboxRow } from '../../db/tables/soundboxes';
import { withMerchantLock } from '../../db/withMerchantLock';
import { wakeStreams } from '../../events/wakeStreams';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import { isOnline } from './presence';

const MAX_SOUNDBOXES = 20;

export async function listSoundboxes({ db, clock }: Services, merchantId: string): Promise<Soundbox[]> {
  return (await readLinked(db, merchantId)).map((row) => toSoundbox(row, merchantId, clock.now()));
}

export function linkSoundbox({ db, clock }: Services, merchantId: string, serial: string): Promise<Soundbox> {
  return withMerchantLock(db, merchantId, async (commit) => {
    const soundbox = await commit
      .selectFrom('soundboxes')
      .selectAll()
      .where('serial', '=', serial)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Refusal('unknown_soundbox'));
    if (soundbox.merchantId === null) await attach(commit, soundbox.id, merchantId, clock.now());
    else if (soundbox.merchantId !== merchantId) throw new Refusal('soundbox_taken');
    return toSoundbox(soundbox, merchantId, clock.now());
  });
}

export async function testSoundbox({ db, clock }: Services, merchantId: string, id: string): Promise<void> {
  await db.transaction().execute(async (commit) => {
    const soundbox = await changeOwn(commit, merchantId, id, { testId: randomUUID(), testRequestedAt: clock.now() });
    if (!isOnline(soundbox, clock.now())) throw new Refusal('soundbox_offline');
    await wakeStreams(commit, id);
  });
}

export async function unlinkSoundbox(db: Database, merchantId: string, id: string): Promise<void> {
  await changeOwn(db, merchantId, id, { merchantId: null, linkedAt: null, testId: null });
}

async function attach(commit: Commit, id: string, merchantId: string, now: Date): Promise<void> {
  if ((await readLinked(commit, merchantId)).length >= MAX_SOUNDBOXES) throw new Refusal('too_many_soundboxes');
  await commit.updateTable('soundboxes').set({ merchantId, linkedAt: now }).where('id', '=', id).execute();
  await wakeStreams(commit, id); // Its process doesn't know its shop yet, so the device is woken by its own id.
}

function readLinked(db: Database, merchantId: string): Promise<SoundboxRow[]> {
  return db.selectFrom('soundboxes').selectAll().where('merchantId', '=', merchantId).orderBy('linkedAt').execute();
}

function changeOwn(db: Database, merchantId: string, id: string, change: Partial<SoundboxRow>): Promise<SoundboxRow> {
  return db
    .updateTable('soundboxes')
    .set(change)
    .where('id', '=', id)
    .where('merchantId', '=', merchantId)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

function toSoundbox(row: SoundboxRow, merchantId: string, now: Date): Soundbox {
  return {
    id: row.id,
    merchantId,
    serial: row.serial,
    online: isOnline(row, now),
    lastSeen: row.lastSeen?.toISOString() ?? null,
  };
}
