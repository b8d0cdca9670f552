import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** Jakarta days, as `2025-03-01`. Both ends are included. */
export type DateRange = { from: string; to: string };
export type RangePreset = 'today' | 'last7Days' | 'thisMonth' | 'lastMonth' | 'last12Months';

export function presetRange(preset: RangePreset, today: string): DateRange {
  const day = dayjs.utc(today);
  const monthStart = day.startOf('month');
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'last7Days':
      return { from: asDay(day.subtract(6, 'day')), to: today };
    case 'thisMonth':
      return { from: asDay(monthStart), to: today };
    case 'lastMonth':
      return { from: asDay(monthStart.subtract(1, 'month')), to: asDay(monthStart.subtract(1, 'day')) };
    case 'last12Months':
      return { from: asDay(monthStart.subtract(11, 'month')), to: today };
  }
}

/** Each day in a range, or the first day of each month that it touches. */
export function periodStarts({ from, to }: DateRange, by: 'day' | 'month'): string[] {
  const starts: string[] = [];
  for (let start = dayjs.utc(from).startOf(by); !start.isAfter(dayjs.utc(to)); start = start.add(1, by)) {
    starts.push(asDay(start));
  }
  return starts;
}

function asDay(day: Dayjs): string {
  return day.format('YYYY-MM-DD');
}
