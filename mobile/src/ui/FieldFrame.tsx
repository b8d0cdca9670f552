import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space } from './theme';

/** The shape of whatever is typed in or chosen from. */
export const fieldBox = {
  minHeight: 52,
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
  borderWidth: 1,
  borderRadius: radius.box,
};

type Props = { label?: string; hint?: string; error?: string; children: ReactNode };

/** Puts a field's label above it, and its error or else its hint below. */
export function FieldFrame({ label, hint, error, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text variant="caption" color="muted">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text variant="caption" color="failed" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
