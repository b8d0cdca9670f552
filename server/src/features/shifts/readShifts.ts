import type { List } from '@qris/core/api/fields';
import type { Shift, ShiftFilter } from '@qris/core/api/shifts';
import type { Database } from '../../db/database';
import { inSnapshot } from '../../db/inSnapshot';
import { PAGE_LIMIT, toPage } from '../../db/paging';
import type { ShiftRow } from '../../db/tables/shifts';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { readQueuePosition } from '../sales/queues';
import { cashSalesOfShift } from './cashSalesOfShift';

type Wanted = ShiftFilter & { id?: string };
type Found = ShiftRow & Pick<Shift, 'cashierName' | 'cashSales'>;

export function listShifts({ db }: Services, member: Member, wanted: Wanted): Promise<List<Shift>> {
  return inSnapshot(db, async (snapshot) => {
    const { rows, nextCursor } = toPage(await findShifts(snapshot, member, wanted), (row) => row.sequence);
    const queuePosition = wanted.queueId ? await readQueuePosition(snapshot, member.merchantId, wanted.queueId) : 0;
    return { items: rows.map((row) => toShift(row, queuePosition)), nextCursor };
  });
}

export async function getShift(services: Services, member: Member, id: string, queueId?: string): Promise<Shift> {
  const [shift] = (await listShifts(services, member, { id, queueId })).items;
  if (!shift) throw new Refusal('not_found');
  return shift;
}

function findShifts(db: Database, member: Member, { id, cashierUid, cursor }: Wanted): Promise<Found[]> {
  let query = db
    .selectFrom('shifts')
    .innerJoin('members', (join) =>
      join.onRef('members.merchantId', '=', 'shifts.merchantId').onRef('uid', '=', 'cashierUid'),
    )
    .selectAll('shifts')
    .select(['members.name as cashierName', cashSalesOfShift.as('cashSales')])
    .where('shifts.merchantId', '=', member.merchantId)
    .orderBy('sequence', 'desc')
    .limit(PAGE_LIMIT);
  if (member.role !== 'owner') query = query.where('cashierUid', '=', member.uid);
  if (cashierUid) query = query.where('cashierUid', '=', cashierUid);
  if (id) query = query.where('id', '=', id);
  if (cursor) query = query.where('sequence', '<', Number(cursor));
  return query.execute();
}

function toShift(row: Found, queuePosition: number): Shift {
  const { id, cashierUid, cashierName, openingFloat, movements, cashSales, closedAt, counted } = row;
  const closing = closedAt && counted !== null ? { closedAt: closedAt.toISOString(), counted } : null;
  return {
    id,
    cashierUid,
    cashierName,
    openedAt: row.openedAt.toISOString(),
    openingFloat,
    movements,
    closing,
    cashSales,
    queuePosition,
  };
}
