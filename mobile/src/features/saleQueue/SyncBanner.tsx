import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { LastUpdated } from '../../api/LastUpdated';
import { useLastUpdated, type QueryAge } from '../../api/useLastUpdated';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, space, toneColors, TOUCH_TARGET, useColors } from '../../ui/theme';
import { useUnsyncedSummary } from './useUnsyncedSummary';

/** One banner for all that is out of step with the server: unsynced sales, and the age of the query's data. */
export function SyncBanner({ query }: { query: QueryAge }): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const unsynced = useUnsyncedSummary();
  const lastUpdated = useLastUpdated(query);
  if (unsynced === null) return <LastUpdated query={query} />;

  const { text, ground } = toneColors[unsynced.tone];
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('UnsyncedSales')}
      style={({ pressed }) => [styles.strip, { backgroundColor: colors[ground] }, pressed && styles.pressed]}
    >
      <Icon icon={unsynced.icon} color={text} size={22} />
      <View style={styles.words}>
        <Text color={text}>{unsynced.words}</Text>
        {lastUpdated !== null && (
          <Text variant="caption" color={text}>
            {lastUpdated}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} color={text} size={20} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.box,
  },
  words: { flex: 1 },
  pressed: { opacity: 0.7 },
});
