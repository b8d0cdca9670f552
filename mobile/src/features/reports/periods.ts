import type { Report } from '@qris/core/api/reports';
import { periodStarts, type DateRange } from '@qris/core/rules/dateRanges';
import type { Language } from '@qris/core/rules/language';
import dayjs from 'dayjs';
import type { ColorName } from '../../ui/theme';

export const SERIES = ['gross', 'fee', 'net'] as const;
type Series = (typeof SERIES)[number];

export const seriesColors: Record<Series, ColorName> = { gross: 'chartGross', fee: 'ink', net: 'brand' };

export type PeriodLength = 'day' | 'month';

/** One bar of the chart. */
export type Period = Record<Series, number> & { name: string; axisLabel: string };

const formats = {
  day: { name: 'dddd, D MMM YYYY', axis: 'D', prefix: 'YYYY-MM-DD' },
  month: { name: 'MMMM YYYY', axis: 'MMM', prefix: 'YYYY-MM' },
};

/** Every day or month of the range, including those that the server leaves out for having no income. */
export function periodsOf({ buckets }: Report, range: DateRange, by: PeriodLength, language: Language): Period[] {
  return periodStarts(range, by).map((start) => {
    const day = dayjs(start).locale(language);
    const datePrefix = day.format(formats[by].prefix);
    const within = buckets.filter((bucket) => bucket.start.startsWith(datePrefix));
    const sumOf = (series: Series): number => within.reduce((sum, bucket) => sum + bucket[series], 0);
    return {
      gross: sumOf('gross'),
      fee: sumOf('fee'),
      net: sumOf('net'),
      name: day.format(formats[by].name),
      axisLabel: day.format(formats[by].axis),
    };
  });
}
