import { useTranslation } from 'react-i18next';
import { timeText } from '../i18n/timeText';
import { useLanguage } from '../i18n/useLanguage';
import { useNow } from './useNow';

const TICK_MILLISECONDS = 60_000;

/** `timeText` by the server's clock, kept right as the day turns. */
export function useTimeText(): (time: Date | string) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow(TICK_MILLISECONDS);
  return (time) => timeText(time, { t, language, now });
}
