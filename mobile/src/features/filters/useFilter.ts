import type { TransactionFilter } from '@qris/core/api/transactions';
import { presetRange, type DateRange, type RangePreset } from '@qris/core/rules/dateRanges';
import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { useState } from 'react';
import { useNow } from '../../api/useNow';

const TICK_MILLISECONDS = 60_000;

export type Period = 'any' | RangePreset | DateRange;

/** A preset is kept by name, so that it moves on when the day turns. */
export type FilterChoice = Pick<TransactionFilter, 'method' | 'type'> & { period: Period };

export type Filter = {
  choice: FilterChoice;
  choose: (choice: FilterChoice) => void;
  today: string;
  /** Undefined for any date. */
  range: DateRange | undefined;
  /** As the server takes it. */
  query: TransactionFilter;
};

export function useFilter(firstPeriod: Period, firstKind: Omit<FilterChoice, 'period'> = {}): Filter {
  const [choice, choose] = useState<FilterChoice>({ ...firstKind, period: firstPeriod });
  const today = jakartaDay(new Date(useNow(TICK_MILLISECONDS)));
  const range = rangeOf(choice.period, today);
  return { choice, choose, today, range, query: { ...range, method: choice.method, type: choice.type } };
}

function rangeOf(period: Period, today: string): DateRange | undefined {
  if (period === 'any') return undefined;
  return typeof period === 'string' ? presetRange(period, today) : period;
}
