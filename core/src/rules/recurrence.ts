import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const RECURRENCES = ['none', 'weekly', 'monthly'] as const;

/** Days are Jakarta days, as `2025-01-31`. Each use pays one period, the oldest first. */
type Schedule = { firstDueDate: string | null; recurrence: (typeof RECURRENCES)[number]; usesCount: number };

const PERIODS = { weekly: 'week', monthly: 'month' } as const;

/** Counted from the first due date, so a short month doesn't lose the day: 31 January, 28 February, 31 March. */
export function nextDueDate({ firstDueDate, recurrence, usesCount }: Schedule): string | null {
  if (firstDueDate === null || recurrence === 'none') return firstDueDate;
  return dayjs.utc(firstDueDate).add(usesCount, PERIODS[recurrence]).format('YYYY-MM-DD');
}

/** How many unpaid periods were due before `today`. Without a recurrence there is at most the one. */
export function periodsBehind(schedule: Schedule & { maxUses: number | null }, today: string): number {
  const { firstDueDate, recurrence, usesCount, maxUses } = schedule;
  if (firstDueDate === null || today <= firstDueDate) return 0;
  if (recurrence === 'none') return 1;

  const first = dayjs.utc(firstDueDate);
  const yesterday = dayjs.utc(today).subtract(1, 'day');
  const periodsDue = 1 + (recurrence === 'weekly' ? yesterday.diff(first, 'week') : wholeMonths(first, yesterday));
  return Math.max(0, Math.min(periodsDue, maxUses ?? Infinity) - usesCount);
}

/** The most months that can be added to `from` without passing `to`. */
function wholeMonths(from: dayjs.Dayjs, to: dayjs.Dayjs): number {
  const months = (to.year() - from.year()) * 12 + to.month() - from.month();
  return from.add(months, 'month').isAfter(to) ? months - 1 : months;
}
