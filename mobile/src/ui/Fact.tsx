import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

export type FactProps = { label: string; value: string };

/** One line of a receipt or a summary: a name on the left, and its value on the right. */
export function Fact({ label, value }: FactProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.fact}>
      <Text color="muted">{label}</Text>
      <Text style={styles.value}>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    paddingVertical: space.xs,
  },
  value: { maxWidth: '100%', marginLeft: 'auto', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
