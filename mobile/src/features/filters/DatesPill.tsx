import { presetRange, type DateRange } from '@qris/core/rules/dateRanges';
import { formatDay } from '@qris/core/rules/jakartaTime';
import type { Language } from '@qris/core/rules/language';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { Button } from '../../ui/Button';
import { DayField } from '../../ui/DayField';
import { RadioList } from '../../ui/RadioList';
import { FilterPill } from './FilterPill';
import type { Filter, Period } from './useFilter';

const PERIODS = ['any', 'today', 'last7Days', 'thisMonth', 'lastMonth', 'last12Months', 'custom'] as const;

type Props = { filter: Filter; allowsAnyDate?: boolean };

export function DatesPill(props: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { period } = props.filter.choice;
  const periodText = typeof period === 'string' ? t(`filters.period.${period}`) : rangeText(period, language);

  return (
    <FilterPill name={t('filters.dates')} setting={period === 'any' ? undefined : periodText}>
      {(close) => <PeriodChoices {...props} onChosen={close} />}
    </FilterPill>
  );
}

function PeriodChoices({ filter, allowsAnyDate = false, onChosen }: Props & { onChosen: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isPickingDates, setIsPickingDates] = useState(false);
  const { choice, range, today } = filter;

  function choosePeriod(period: Period): void {
    filter.choose({ ...choice, period });
    onChosen();
  }

  if (isPickingDates)
    return <RangeForm range={range ?? presetRange('thisMonth', today)} today={today} onApply={choosePeriod} />;

  const offered = PERIODS.filter((period) => allowsAnyDate || period !== 'any');
  return (
    <RadioList
      choices={offered.map((value) => ({ value, label: t(`filters.period.${value}`) }))}
      value={typeof choice.period === 'string' ? choice.period : 'custom'}
      onChange={(period) => (period === 'custom' ? setIsPickingDates(true) : choosePeriod(period))}
    />
  );
}

type RangeFormProps = { range: DateRange; today: string; onApply: (range: DateRange) => void };

/** The two days may be picked in either order. */
function RangeForm({ range, today, onApply }: RangeFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: range,
    onSubmit: ({ from, to }) => onApply(from <= to ? { from, to } : { from: to, to: from }),
  });

  return (
    <FormikProvider value={form}>
      <DayField name="from" label={t('filters.from')} latest={today} />
      <DayField name="to" label={t('filters.to')} latest={today} />
      <Button label={t('filters.apply')} onPress={form.submitForm} />
    </FormikProvider>
  );
}

function rangeText({ from, to }: DateRange, language: Language): string {
  return from === to ? formatDay(from, language) : `${formatDay(from, language)} – ${formatDay(to, language)}`;
}
