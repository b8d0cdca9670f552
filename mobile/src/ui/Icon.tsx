import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

type Props = { icon: LucideIcon; color?: ColorName; size?: number };

/** Decoration only: the words beside an icon, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ icon: Drawing, color = 'ink', size = 24 }: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} strokeWidth={1.75} />
    </View>
  );
});
