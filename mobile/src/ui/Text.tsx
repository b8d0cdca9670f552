import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { usePhoneTextScale } from './textScale';
import { maxScales, typeScale, useColors, type ColorName, type TextVariant } from './theme';

type Props = Omit<TextProps, 'maxFontSizeMultiplier'> & {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Takes the place of `maxFontSizeMultiplier`, which on Android limits the letters but not the line's height. */
  maxScale?: number;
};

export function Text({
  variant = 'body',
  color = 'ink',
  centered = false,
  maxScale = maxScales[variant],
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  const isAtLimit = usePhoneTextScale() > maxScale;
  const type = typeScale[variant];
  const largest = { fontSize: type.fontSize * maxScale, lineHeight: type.lineHeight * maxScale };

  return (
    <NativeText
      allowFontScaling={!isAtLimit}
      style={[type, isAtLimit && largest, { color: colors[color] }, centered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
