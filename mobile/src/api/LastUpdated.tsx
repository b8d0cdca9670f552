import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { space, useColors } from '../ui/theme';
import { useSettled } from '../ui/useSettled';
import { useLastUpdated, type QueryAge } from './useLastUpdated';

/** A quicker refresh would only make the screen jump. */
const SLOW_MILLISECONDS = 1_500;

/** Warns that what is on screen may be old: because it couldn't be refreshed, or because that is taking long. */
export function LastUpdated({ query }: { query: QueryAge }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const message = useLastUpdated(query);
  const isSlow = useSettled(query.isRefetching, SLOW_MILLISECONDS, false) && query.isRefetching;

  if (message !== null) return <Banner tone="waiting" message={message} />;
  if (!isSlow) return null;
  return (
    <View style={styles.slow}>
      <ActivityIndicator color={colors.muted} />
      <Text color="muted">{t('offline.slow')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  slow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
