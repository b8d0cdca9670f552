import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typeScale, useColors, type ColorName, type TextVariant } from './theme';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; centered?: boolean };

export function Text({ variant = 'body', color = 'ink', centered = false, style, ...textProps }: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      style={[typeScale[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
