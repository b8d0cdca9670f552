import type { Home } from '@qris/core/api/home';
import type { Transaction } from '@qris/core/api/transactions';
import { startOfJakartaDay } from '@qris/core/rules/jakartaTime';

const LATEST_TRANSACTIONS = 5;

/** The server's figures, with each of this phone's cash sales that they don't include yet. */
export function withQueuedSales(home: Home, uncounted: Transaction[], presentDay: string): Home {
  const latest = [...home.latest, ...uncounted.slice(-LATEST_TRANSACTIONS)]
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .slice(0, LATEST_TRANSACTIONS);

  const startOfDay = startOfJakartaDay(presentDay).getTime();
  const soldToday = uncounted.filter(({ createdAt }) => Date.parse(createdAt) >= startOfDay);
  if (soldToday.length === 0) return { ...home, latest };

  const counted = home.today.day === presentDay ? home.today : { total: 0, count: 0, refunded: 0 };
  const total = soldToday.reduce((sum, { gross }) => sum + gross, counted.total);
  return { ...home, latest, today: { ...counted, day: presentDay, total, count: counted.count + soldToday.length } };
}
