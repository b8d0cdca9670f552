import { expectedCash } from '@qris/core/rules/drawer';
import { jakartaDay, startOfJakartaDay } from '@qris/core/rules/jakartaTime';
import dayjs from 'dayjs';
import { recordShift } from '../../server/src/features/shifts/recordShift';
import { chooseId } from './chance';
import type { Demo } from './Demo';
import { demoOwner } from './owner';

const SHORTFALLS_BY_DAYS_AGO = [
  { daysAgo: 2, shortfall: 2_000 },
  { daysAgo: 1, shortfall: 0 },
];

/** The owner's last two days at the till. */
export async function seedShifts({ services, seededAt }: Demo): Promise<void> {
  const owner = await demoOwner(services.db);
  for (const { daysAgo, shortfall } of SHORTFALLS_BY_DAYS_AGO) {
    const day = dayjs(startOfJakartaDay(jakartaDay(seededAt))).subtract(daysAgo, 'day');
    const atHour = (hour: number): string => day.add(hour, 'hour').toISOString();
    const id = chooseId(`shift ${daysAgo}`);
    const ice = {
      id: chooseId(`ice ${daysAgo}`),
      direction: 'out' as const,
      amount: 15_000,
      note: 'Es batu',
      createdAt: atHour(10),
    };
    const record = { id, cashierUid: owner.uid, openedAt: atHour(6), openingFloat: 200_000, movements: [ice] };

    const sales = await services.db
      .selectFrom('dailyTotals')
      .select('gross')
      .where('merchantId', '=', owner.merchantId)
      .where('type', '=', 'cash_in')
      .where('day', '=', jakartaDay(day.toDate()))
      .executeTakeFirst();
    const counted = expectedCash({ ...record, cashSales: { total: sales?.gross ?? 0 } }) - shortfall;
    await recordShift(services, owner, { ...record, closing: { closedAt: atHour(22), counted } });
  }
}
