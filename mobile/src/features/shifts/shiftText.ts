import { cashMoved, expectedCash } from '@qris/core/rules/drawer';
import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import type { Language } from '@qris/core/rules/language';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { TFunction } from 'i18next';
import type { FactProps } from '../../ui/Fact';
import type { Tone } from '../../ui/theme';
import { formatChange } from '../statement/formatChange';
import type { ShiftView } from './shiftView';

export function cashierText(t: TFunction, { cashierName }: ShiftView): string {
  if (cashierName === undefined) return t('settings.thisPhone');
  return cashierName === '' ? t('settings.role.owner') : cashierName;
}

export function outcomeOf(t: TFunction, shift: ShiftView): { tone: Tone; label: string } {
  if (shift.closing === null) return { tone: 'neutral', label: t('shifts.isOpen') };
  const difference = shift.closing.counted - expectedCash(shift);
  const amount = formatRupiah(Math.abs(difference));
  if (difference < 0) return { tone: 'failed', label: t('shifts.short', { amount }) };
  if (difference > 0) return { tone: 'waiting', label: t('shifts.over', { amount }) };
  return { tone: 'paid', label: t('shifts.balanced') };
}

/** The screen and the shared summary are both made from these. */
export function shiftFacts(t: TFunction, language: Language, shift: ShiftView): FactProps[] {
  const { openedAt, openingFloat, cashSales, closing } = shift;
  const expected = expectedCash(shift);
  const opened = { label: t('shifts.opened'), value: formatDayAndTime(openedAt, language) };
  const sums = [
    { label: t('shifts.float'), value: formatRupiah(openingFloat) },
    { label: t('shifts.sales', { sales: cashSales.count }), value: formatChange(cashSales.total) },
    { label: t('shifts.moved.in'), value: formatChange(cashMoved(shift, 'in')) },
    { label: t('shifts.moved.out'), value: formatChange(-cashMoved(shift, 'out')) },
    { label: t('shifts.expected'), value: formatRupiah(expected) },
  ];
  if (closing === null) return [opened, ...sums];

  return [
    opened,
    { label: t('shifts.closed'), value: formatDayAndTime(closing.closedAt, language) },
    ...sums,
    { label: t('shifts.counted'), value: formatRupiah(closing.counted) },
    { label: t('shifts.difference'), value: formatChange(closing.counted - expected) },
  ];
}
