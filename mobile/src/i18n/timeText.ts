import { formatDayAndTime, formatTime, jakartaDay } from '@qris/core/rules/jakartaTime';
import type { Language } from '@qris/core/rules/language';
import type { TFunction } from 'i18next';

const DAY_MILLISECONDS = 24 * 60 * 60_000;

export type Wording = { t: TFunction; language: Language; now: number };

/** A moment as it would be said now: `10:15 WIB` today, `Yesterday, 10:15 WIB`, and otherwise with its date. */
export function timeText(time: Date | string, { t, language, now }: Wording): string {
  const day = jakartaDay(time);
  if (day === jakartaDay(new Date(now))) {
    return formatTime(time, language);
  }
  if (day === jakartaDay(new Date(now - DAY_MILLISECONDS))) {
    return t('common.yesterdayAt', { time: formatTime(time, language) });
  }
  return formatDayAndTime(time, language);
}
