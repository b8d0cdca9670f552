import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import type { Action } from './Button';
import { Icon } from './Icon';
import { TOUCH_TARGET, useColors, type ColorName } from './theme';
import { useSinglePress } from './useSinglePress';

type Props = Action & { icon: LucideIcon; color?: ColorName };

export function IconButton({ icon, label, onPress, color = 'ink' }: Props): ReactElement {
  const colors = useColors();
  const { press, isRunning } = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isRunning}
      onPress={() => void press()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {isRunning ? <ActivityIndicator color={colors[color]} /> : <Icon icon={icon} color={color} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.5 },
});
