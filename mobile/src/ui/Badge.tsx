import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, toneColors, useColors, type Tone } from './theme';

export function Badge({ tone, label }: { tone: Tone; label: string }): ReactElement {
  const colors = useColors();
  const { text, ground } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      <Text variant="caption" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.full },
  label: { fontWeight: '600' },
});
