import type { Shift, ShiftRecord } from '@qris/core/api/shifts';
import { totalOf } from '@qris/core/rules/cart';
import type { LocalShift } from '../../offline/localShifts';
import type { QueuedSale } from '../../offline/queuedSales';
import { isUncounted } from '../saleQueue/useUncountedSales';

/** `cashierName` is undefined until the server has told it, and `syncStatus` if this phone never changed it. */
export type ShiftView = ShiftRecord &
  Pick<Shift, 'cashSales'> & { cashierName?: string; syncStatus?: LocalShift['status']; countedHere?: number };

/** A shift from all that is known of it: the server's copy, this phone's, and the sales that the server hasn't counted. */
export function shiftView(
  served: Shift | undefined,
  local: LocalShift | undefined,
  sales: QueuedSale[],
): ShiftView | undefined {
  const record = served && local ? merged(served, local.record) : (served ?? local?.record);
  if (record === undefined) return undefined;

  const { cashSales: counted, queuePosition } = served ?? { cashSales: { count: 0, total: 0 }, queuePosition: 0 };
  const uncounted = sales.filter((sale) => isUncounted(sale, queuePosition) && isOfShift(sale, record));
  const total = uncounted.reduce((sum, sale) => sum + totalOf(sale.request), counted.total);
  return {
    ...record,
    cashSales: { count: counted.count + uncounted.length, total },
    syncStatus: local?.status,
    countedHere: local?.record.closing?.counted,
  };
}

/** Every shift that either side knows, newest first. */
export function shiftViews(served: Shift[], local: LocalShift[], sales: QueuedSale[]): ShiftView[] {
  const servedById = new Map(served.map((shift) => [shift.id, shift]));
  // The phone doesn't keep an old shift's sales, so only the server can say how it came out.
  const unfinished = local.filter(({ status, record }) => status !== 'synced' || record.closing === null);
  const localById = new Map(unfinished.map((shift) => [shift.record.id, shift]));
  return [...new Set([...servedById.keys(), ...localById.keys()])]
    .flatMap((id) => shiftView(servedById.get(id), localById.get(id), sales) ?? [])
    .sort((first, second) => Date.parse(second.openedAt) - Date.parse(first.openedAt));
}

/** As the server does it: new movements are added, and the first closing stands. */
function merged(served: Shift, local: ShiftRecord): Shift {
  if (served.closing !== null) return served;
  const unsent = local.movements.filter(({ id }) => served.movements.every((movement) => movement.id !== id));
  return { ...served, movements: [...served.movements, ...unsent], closing: local.closing };
}

function isOfShift({ request }: QueuedSale, { cashierUid, openedAt, closing }: ShiftRecord): boolean {
  const time = Date.parse(request.createdAt);
  const end = closing === null ? Infinity : Date.parse(closing.closedAt);
  return request.cashierUid === cashierUid && Date.parse(openedAt) <= time && time <= end;
}
