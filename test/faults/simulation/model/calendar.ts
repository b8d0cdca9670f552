const HOUR_MS = 3_600_000;
const JAKARTA_OFFSET_HOURS = 7;

export function hoursBetween(earlier: Date, later: Date) {
  return (later.getTime() - earlier.getTime()) / HOUR_MS;
}

export function dayOf(time: Date) {
  return toDay(time.getTime() + JAKARTA_OFFSET_HOURS * HOUR_MS);
}

export function addDays(day: string, days: number) {
  return toDay(Date.parse(day) + days * 24 * HOUR_MS);
}

/** A month that is too short gives its last day. */
export function addMonths(day: string, months: number) {
  const [year, month, date] = day.split('-').map(Number);
  const sameDate = Date.UTC(year, month - 1 + months, date);
  const endOfMonth = Date.UTC(year, month + months, 0);
  return toDay(Math.min(sameDate, endOfMonth));
}

function toDay(utcMs: number) {
  return new Date(utcMs).toISOString().slice(0, 10);
}
