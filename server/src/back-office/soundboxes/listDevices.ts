import { sql } from 'kysely';
import { PAGE_LIMIT, toPage, type Paged } from '../../db/paging';
import type { SoundboxRow } from '../../db/tables/soundboxes';
import { isOnline } from '../../features/soundboxes/presence';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import { paths } from '../paths';
import { writeTimeCursor, type TimeCursor } from '../../db/timeCursor';

export type ListedDevice = SoundboxRow & { businessName: string | null; online: boolean };

type Filter = { serial: string; cursor?: TimeCursor };

/** Newest first. An empty serial matches all. */
export async function listDevices({ db, clock }: Services, { serial, cursor }: Filter): Promise<Paged<ListedDevice>> {
  let query = db
    .selectFrom('soundboxes')
    .leftJoin('merchants', 'merchants.id', 'soundboxes.merchantId')
    .selectAll('soundboxes')
    .select('businessName')
    .orderBy('soundboxes.createdAt', 'desc')
    .orderBy('soundboxes.id', 'desc');
  if (serial) query = query.where('serial', '=', serial);
  if (cursor)
    query = query.where(sql<boolean>`(soundboxes.created_at, soundboxes.id) < (${cursor.time}, ${cursor.key})`);

  const rows = await query.limit(PAGE_LIMIT).execute();
  const devices = rows.map((row) => ({ ...row, online: isOnline(row, clock.now()) }));
  return toPage(devices, (device) => writeTimeCursor(device.createdAt, device.id));
}

export async function readDevice(services: Services, serial: string): Promise<ListedDevice> {
  const { rows } = await listDevices(services, { serial });
  if (!rows[0]) throw new Refusal('not_found');
  return rows[0];
}

export function resetPath(serial: string): string {
  return `${paths.soundboxes}/${serial}/reset`;
}
