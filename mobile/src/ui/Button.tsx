import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET, useColors, type ColorName } from './theme';
import { useSinglePress, type PressHandler } from './useSinglePress';

export type Action = { label: string; onPress: PressHandler };

type Variant = 'primary' | 'secondary' | 'plain';
type Look = { text: ColorName; ground?: ColorName; border?: ColorName };

const looks: Record<Variant, { enabled: Look; disabled: Look }> = {
  primary: { enabled: { text: 'onBrand', ground: 'brand' }, disabled: { text: 'muted', ground: 'line' } },
  secondary: { enabled: { text: 'ink', border: 'outline' }, disabled: { text: 'muted', border: 'line' } },
  plain: { enabled: { text: 'brand' }, disabled: { text: 'muted' } },
};

type Props = Action & { variant?: Variant; icon?: LucideIcon; busy?: boolean; disabled?: boolean };

/** If `onPress` returns a promise, the button is busy until it settles. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
}: Props): ReactElement {
  const colors = useColors();
  const { press, isRunning } = useSinglePress(onPress);
  const isBusy = busy || isRunning;
  const look = disabled ? looks[variant].disabled : looks[variant].enabled;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => void press()}
      style={({ pressed }) => [
        styles.button,
        variant === 'primary' && styles.primary,
        look.ground && { backgroundColor: colors[look.ground] },
        look.border && { borderWidth: 1, borderColor: colors[look.border] },
        pressed && styles.pressed,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[look.text]} />}
      {!isBusy && icon && <Icon icon={icon} color={look.text} size={20} />}
      <Text variant={variant === 'primary' ? 'heading' : 'label'} color={look.text} centered style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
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
  primary: { minHeight: 56 },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1 },
});
