import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTextScale } from './textScale';
import { radius, space, useColors } from './theme';

const MIN_TILE_WIDTH = 72;

/** Four tiles to a row, or fewer with large text. */
export function Tiles({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

type TileProps = { icon: LucideIcon; label: string; onPress: () => void };

export function Tile({ icon, label, onPress }: TileProps): ReactElement {
  const colors = useColors();
  const flexBasis = MIN_TILE_WIDTH * useTextScale();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.tile, { flexBasis, backgroundColor: pressed ? colors.line : colors.wash }]}
    >
      <Icon icon={icon} />
      <Text variant="caption" centered style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm, borderRadius: radius.box },
  label: { fontWeight: '600' },
});
