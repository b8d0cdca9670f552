import type { ReactElement } from 'react';
import { useWindowDimensions, type TextProps } from 'react-native';
import { Text } from './Text';
import { maxScales, space, typeScale, type ColorName } from './theme';

/** The width of one of the serif's digits, as a share of the font size. Its dots and letters average less. */
const DIGIT_WIDTH = 0.6;

type Props = Pick<TextProps, 'aria-live'> & {
  text: string;
  variant: 'hero' | 'amount' | 'figure';
  color?: ColorName;
  centered?: boolean;
};

/** A number on one line. A long one shrinks to the screen's width, since cut or wrapped it would misread. */
export function Digits({ text, variant, ...textProps }: Props): ReactElement {
  const room = useWindowDimensions().width - 2 * space.xxl;
  const usualWidth = text.length * DIGIT_WIDTH * typeScale[variant].fontSize;

  return (
    <Text variant={variant} maxScale={Math.min(maxScales[variant], room / usualWidth)} {...textProps}>
      {text}
    </Text>
  );
}
