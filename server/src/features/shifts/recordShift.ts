import { MAX_MOVEMENTS, type CashMovement, type ShiftRecord } from '@qris/core/api/shifts';
import type { Commit } from '../../db/database';
import type { ShiftRow } from '../../db/tables/shifts';
import { withMerchantLock } from '../../db/withMerchantLock';
import { appendEvent } from '../../events/appendEvents';
import { isRetry } from '../../isRetry';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { believableTime } from '../sales/believableTime';
import { requireCashier } from '../staff/requireCashier';

/** Takes what is new in a phone's record of a shift. Nothing stored is ever changed, so records may come in any order. */
export function recordShift({ db, clock }: Services, member: Member, record: ShiftRecord): Promise<void> {
  return withMerchantLock(db, member.merchantId, async (commit, merchant) => {
    const now = clock.now();
    const shift = await findOrOpenShift(commit, member, record, believableTime(record.openedAt, merchant, now));
    const newMovements = record.movements.filter((movement, index) =>
      isNew(movement, [...shift.movements, ...record.movements.slice(0, index)]),
    );
    if (shift.closedAt && contradictsClosing(shift, shift.closedAt, record, newMovements))
      throw new Refusal('shift_closed');

    const movements = [...shift.movements, ...newMovements];
    if (movements.length > MAX_MOVEMENTS) throw new Refusal('too_large');
    await commit
      .updateTable('shifts')
      .set({ movements: JSON.stringify(movements) })
      .where('id', '=', shift.id)
      .execute();
    if (record.closing && !shift.closedAt) {
      const stated = believableTime(record.closing.closedAt, merchant, now);
      const closing = {
        counted: record.closing.counted,
        closedAt: stated < shift.openedAt ? now : stated,
        closedBy: member.uid,
      };
      await commit.updateTable('shifts').set(closing).where('id', '=', shift.id).execute();
    }
    await appendEvent(commit, member.merchantId, { type: 'merchant' });
  });
}

async function findOrOpenShift(commit: Commit, member: Member, record: ShiftRecord, openedAt: Date): Promise<ShiftRow> {
  const { id, cashierUid, openingFloat } = record;
  const content = { id, merchantId: member.merchantId, cashierUid, openingFloat };
  const stored = await commit.selectFrom('shifts').selectAll().where('id', '=', id).executeTakeFirst();
  if (isRetry(stored, content)) return stored;

  await requireCashier(commit, member, cashierUid);
  return commit
    .insertInto('shifts')
    .values({ ...content, movements: '[]', openedAt })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('id_reused'));
}

/**
 * A cashier can't explain a shortage away after counting. But when someone else closed the shift, the cashier's phone
 * may still have held movements from before then.
 */
function contradictsClosing(
  shift: ShiftRow,
  closedAt: Date,
  record: ShiftRecord,
  newMovements: CashMovement[],
): boolean {
  if (record.closing && record.closing.counted !== shift.counted) return true;
  if (shift.closedBy === shift.cashierUid) return newMovements.length > 0;
  return newMovements.some(({ createdAt }) => new Date(createdAt) > closedAt);
}

function isNew(movement: CashMovement, known: CashMovement[]): boolean {
  return known.every(({ id }) => id !== movement.id);
}
