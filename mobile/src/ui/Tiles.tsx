import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

/** Three tiles to a row, or fewer with large text. */
export function Tiles({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

type TileProps = { icon: LucideIcon; label: string; onPress: () => void };

export function Tile({ icon, label, onPress }: TileProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.tile, { backgroundColor: pressed ? colors.line : colors.wash }]}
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
  tile: { flexGrow: 1, minWidth: '30%', alignItems: 'center', gap: 2, padding: space.sm, borderRadius: radius.box },
  label: { fontWeight: '600' },
});
