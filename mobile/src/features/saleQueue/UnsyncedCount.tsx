import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, toneColors, TOUCH_TARGET, useColors } from '../../ui/theme';
import { useUnsyncedSummary } from './useUnsyncedSummary';

/** For a row of tools, where it can come and go without moving what is under the cashier's thumb. */
export function UnsyncedCount(): ReactElement | null {
  const colors = useColors();
  const navigation = useNavigation();
  const unsynced = useUnsyncedSummary();
  if (unsynced === null) return null;

  const { text, ground } = toneColors[unsynced.tone];
  return (
    <Pressable
      role="button"
      aria-label={unsynced.words}
      onPress={() => navigation.navigate('UnsyncedSales')}
      style={({ pressed }) => [styles.count, { backgroundColor: colors[ground] }, pressed && styles.pressed]}
    >
      <Icon icon={unsynced.icon} color={text} size={20} />
      <Text variant="caption" color={text}>
        {unsynced.count}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  count: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.box,
  },
  pressed: { opacity: 0.7 },
});
