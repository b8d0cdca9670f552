import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/id.js';
import utc from 'dayjs/plugin/utc.js';
import type { Language } from './language';

dayjs.extend(utc);

/** Jakarta has no daylight saving. A fixed offset also spares dayjs's timezone plugin, which fails on Hermes. */
const JAKARTA_OFFSET_HOURS = 7;

const CLOCK_FORMATS: Record<Language, string> = { id: 'HH.mm', en: 'HH:mm' };

/** The day in Jakarta on which a moment falls, as `2025-03-01`. */
export function jakartaDay(time: Date | string): string {
  return onJakartaClock(time).toISOString().slice(0, 10);
}

/** The moment at which a day, given as `2025-03-01`, begins in Jakarta. */
export function startOfJakartaDay(day: string): Date {
  return dayjs.utc(day).subtract(JAKARTA_OFFSET_HOURS, 'hour').toDate();
}

/** The first moment after a Jakarta day, so a bound that excludes itself. */
export function endOfJakartaDay(day: string): Date {
  return dayjs.utc(startOfJakartaDay(day)).add(1, 'day').toDate();
}

/** `10.15 WIB`, or `10:15 WIB` in English. */
export function formatTime(time: Date | string, language: Language): string {
  return `${onJakartaClock(time).format(CLOCK_FORMATS[language])} WIB`;
}

/** Shows the day `2025-08-17` as `17 Agt 2025`, or `17 Aug 2025` in English. */
export function formatDay(day: string, language: Language): string {
  return dayjs.utc(day).locale(language).format('D MMM YYYY');
}

/** `17 Agt 2025, 10.15 WIB`. */
export function formatDayAndTime(time: Date | string, language: Language): string {
  return `${formatDay(jakartaDay(time), language)}, ${formatTime(time, language)}`;
}

/** `2025-08-17 10:15:00`, which a spreadsheet reads as a time in any language. */
export function formatForSpreadsheet(time: Date): string {
  return onJakartaClock(time).toISOString().slice(0, 19).replace('T', ' ');
}

/** A moment shifted so that its UTC fields read as a clock in Jakarta does. Good only for formatting. */
function onJakartaClock(time: Date | string): Dayjs {
  return dayjs.utc(time).add(JAKARTA_OFFSET_HOURS, 'hour');
}
