import { shiftRecordSchema, type ShiftRecord } from '@qris/core/api/shifts';
import { z } from 'zod';
import type { Database } from '../device/Device';

/** The server has these, so they stay only to be seen offline. */
const SYNCED_SHIFTS_KEPT = 20;

const localShiftSchema = z.object({
  merchantId: z.string(),
  record: z
    .string()
    .transform((text): unknown => JSON.parse(text))
    .pipe(shiftRecordSchema),
  status: z.enum(['waiting', 'refused', 'synced']),
});
export type LocalShift = z.infer<typeof localShiftSchema>;

/** Drops the oldest synced shifts, and gives the rest, of every shop, oldest first. */
export async function loadLocalShifts(database: Database): Promise<LocalShift[]> {
  await database.query(
    `DELETE FROM local_shifts WHERE id IN
      (SELECT id FROM local_shifts WHERE status = 'synced' ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
    [SYNCED_SHIFTS_KEPT],
  );
  const rows = await database.query(
    'SELECT merchant_id AS merchantId, record, status FROM local_shifts ORDER BY rowid',
  );
  return z.array(localShiftSchema).parse(rows);
}

export async function saveLocalShift(database: Database, { merchantId, record, status }: LocalShift): Promise<void> {
  await database.query(
    `INSERT INTO local_shifts (id, merchant_id, record, status) VALUES (?, ?, ?, ?)
      ON CONFLICT (id) DO UPDATE SET record = excluded.record, status = excluded.status`,
    [record.id, merchantId, textOf(record), status],
  );
}

/** Does nothing if the stored record is no longer `before`. */
export async function replaceLocalShift(database: Database, before: LocalShift, after: LocalShift): Promise<void> {
  await database.query('UPDATE local_shifts SET record = ?, status = ? WHERE id = ? AND record = ?', [
    textOf(after.record),
    after.status,
    before.record.id,
    textOf(before.record),
  ]);
}

/** Parsed first, so that nothing is stored which couldn't be loaded. */
function textOf(record: ShiftRecord): string {
  return JSON.stringify(shiftRecordSchema.parse(record));
}
