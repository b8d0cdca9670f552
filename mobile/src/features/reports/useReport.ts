import { getReportRoute, type Report } from '@qris/core/api/reports';
import type { UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useLanguage } from '../../i18n/useLanguage';
import type { Filter } from '../filters/useFilter';
import { periodsOf, type Period, type PeriodLength } from './periods';

/** With more, a day's bar would be thinner than four points on a small phone. */
const MOST_DAILY_BARS = 62;

type ShownReport = {
  query: UseQueryResult<Report>;
  periods: Period[];
  lengths: PeriodLength[];
  by: PeriodLength;
  chooseBy: (by: PeriodLength) => void;
};

export function useReport({ range, query: filterQuery }: Filter): ShownReport {
  const language = useLanguage();
  const [chosenBy, chooseBy] = useState<PeriodLength>('day');
  const fitsByDay = range !== undefined && dayjs(range.to).diff(range.from, 'day') < MOST_DAILY_BARS;
  const by = fitsByDay ? chosenBy : 'month';
  // Days add up to months, so switching between the two needs no connection.
  const query = useRouteQuery(getReportRoute, { query: { ...filterQuery, by: fitsByDay ? 'day' : 'month' } });

  const periods = query.data && range ? periodsOf(query.data, range, by, language) : [];
  return { query, periods, lengths: fitsByDay ? ['day', 'month'] : ['month'], by, chooseBy };
}
