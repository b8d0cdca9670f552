import type { PinState } from '@qris/core/api/pin';
import type { RefusalCode } from '@qris/core/api/refusals';
import type { Database } from '../../db/database';
import type { PinRow } from '../../db/tables/pins';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';

export async function getPinState({ db, clock }: Services, merchantId: string): Promise<PinState> {
  const row = await db.selectFrom('pins').selectAll().where('merchantId', '=', merchantId).executeTakeFirst();
  const ifAhead = (time?: Date | null): string | null => (time && time > clock.now() ? time.toISOString() : null);
  return {
    isSet: row !== undefined,
    lockedUntil: ifAhead(row?.lockedUntil),
    moneyHeldUntil: ifAhead(row?.moneyHeldUntil),
  };
}

/** Inside a commit, the row stays locked until it ends. */
export function readPin(db: Database, merchantId: string): Promise<PinRow> {
  return db
    .selectFrom('pins')
    .selectAll()
    .where('merchantId', '=', merchantId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('pin_not_set'));
}

export async function updatePin(db: Database, merchantId: string, change: Partial<PinRow>): Promise<void> {
  await db.updateTable('pins').set(change).where('merchantId', '=', merchantId).execute();
}

export function refuseUntil(code: RefusalCode, until: Date | null, now: Date): void {
  if (until && now < until) throw new Refusal(code, { retryAt: until.toISOString() });
}

/** Whether the request with this id has already set the PIN. */
export async function wasApplied(db: Database, merchantId: string, changeId: string): Promise<boolean> {
  const row = await db.selectFrom('pins').select('changeId').where('merchantId', '=', merchantId).executeTakeFirst();
  return row?.changeId === changeId;
}
