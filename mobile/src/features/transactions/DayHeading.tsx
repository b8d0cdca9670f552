import { endOfJakartaDay, formatDay, jakartaDay } from '@qris/core/rules/jakartaTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

type Props = { time: string; previousTime: string | undefined; today: string };

/** Goes above each row of a list, and shows where a new Jakarta day begins. */
export function DayHeading({ time, previousTime, today }: Props): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const day = jakartaDay(time);
  if (previousTime !== undefined && jakartaDay(previousTime) === day) return null;

  function dayName(): string {
    if (day === today) return t('history.today');
    const dayAfter = jakartaDay(endOfJakartaDay(day));
    return dayAfter === today ? t('history.yesterday') : formatDay(day, language);
  }

  return (
    <Text variant="label" role="heading" style={previousTime === undefined ? styles.first : styles.later}>
      {dayName()}
    </Text>
  );
}

const styles = StyleSheet.create({
  first: { paddingTop: space.sm },
  later: { paddingTop: space.xl },
});
