import type { Route } from '@qris/core/api/route';
import type { Device } from '../device/Device';

/** Screens ask again every few seconds, and each report costs the merchant's data. */
const QUIET_MILLISECONDS = 10 * 60_000;

export type CalledRoute = Pick<Route, 'method' | 'url'>;

/** Names a call by its route's pattern, so that no id or search text goes with it. */
export function createCallReporter({ monitor, clock }: Device): (route: CalledRoute, reason: string) => void {
  const quietUntil = new Map<string, number>();
  return ({ method, url }, reason) => {
    const key = `${method} ${url} ${reason}`;
    if (clock.now() < (quietUntil.get(key) ?? 0)) return;
    quietUntil.set(key, clock.now() + QUIET_MILLISECONDS);
    monitor.reportFailedCall(`${method} ${url}`, reason);
  };
}
