import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from './Text';
import { space, typeScale, type ColorName } from './theme';

/** The width of one of the serif's digits, as a share of the font size. Its dots and letters average less. */
const DIGIT_WIDTH = 0.6;

type Props = { value: number; size?: 'hero' | 'amount' | 'row'; color?: ColorName; centered?: boolean };

/** Rupiah on one line. A long amount shrinks to the screen's width, since a cut or wrapped one would misread. */
export function Amount({ value, size = 'amount', color, centered }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const text = formatRupiah(value);
  const variant = size === 'row' ? 'figure' : size;
  const largestThatFits = (width - 2 * space.xxl) / (text.length * DIGIT_WIDTH * fontScale);
  const fontSize = Math.min(typeScale[variant].fontSize, largestThatFits);

  return (
    <Text variant={variant} color={color} centered={centered} style={{ fontSize }}>
      {text}
    </Text>
  );
}
