import type { LucideIcon } from 'lucide-react-native';
import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { InButtonRow } from './ButtonRow';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsTextLarge } from './textScale';
import { radius, space, TOUCH_TARGET, useColors, type ColorName } from './theme';
import { useSinglePress, type PressHandler } from './useSinglePress';

export type Action = { label: string; onPress: PressHandler };

type Variant = 'primary' | 'secondary' | 'plain' | 'primaryOnPaid' | 'secondaryOnPaid';
type Look = { text: ColorName; ground?: ColorName; border?: ColorName };

const looks: Record<Variant, Look> = {
  primary: { text: 'onBrand', ground: 'brand' },
  secondary: { text: 'ink', border: 'outline' },
  plain: { text: 'brand' },
  primaryOnPaid: { text: 'paid', ground: 'paper' },
  secondaryOnPaid: { text: 'paper', border: 'paper' },
};

type Props = Action & {
  variant?: Variant;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** As tall as the main button, to stand beside it. */
  tall?: boolean;
  /** For a bar that has no room to grow with large text. */
  maxTextScale?: number;
};

/** If `onPress` returns a promise, the button is busy until it settles. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  tall = false,
  maxTextScale,
}: Props): ReactElement {
  const colors = useColors();
  const isInRow = useContext(InButtonRow);
  const isTextLarge = useIsTextLarge();
  const { press, isRunning } = useSinglePress(onPress);
  const isBusy = busy || isRunning;
  const look = disabled ? greyedOut(looks[variant]) : looks[variant];
  const isMain = look.ground !== undefined;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => void press()}
      style={({ pressed }) => [
        styles.button,
        isInRow && styles.inRow,
        (isMain || tall) && styles.tall,
        look.ground && { backgroundColor: colors[look.ground] },
        look.border && { borderWidth: 1, borderColor: colors[look.border] },
        pressed && styles.pressed,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[look.text]} />}
      {!isBusy && !isTextLarge && icon && <Icon icon={icon} color={look.text} size={20} />}
      <Text
        variant={isMain ? 'heading' : 'label'}
        color={look.text}
        centered
        maxScale={maxTextScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

function greyedOut({ ground, border }: Look): Look {
  return { text: 'muted', ground: ground && 'line', border: border && 'line' };
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.box,
  },
  tall: { minHeight: 56 },
  inRow: { flexGrow: 1, paddingHorizontal: space.xs },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1 },
});
