import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from './Amount';
import { Text } from './Text';
import type { ColorName } from './theme';

type Props = { label: string; value: number; size?: 'hero' | 'amount'; color?: ColorName; children?: ReactNode };

/** A large amount under its name, in the middle of the room that is left. */
export function Figure({ label, value, size = 'hero', color, children }: Props): ReactElement {
  return (
    <View accessible role="summary" aria-live="polite" style={styles.figure}>
      <Text color={color ?? 'muted'} centered>
        {label}
      </Text>
      <Amount size={size} value={value} color={color} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
