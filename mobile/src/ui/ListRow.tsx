import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTextScale } from './textScale';
import { space, useColors } from './theme';

/** What trails goes on a line of its own rather than leave the words less than this. */
const MIN_WORDS_WIDTH = 92;

type Props = { title: string; subtitle?: string; icon?: LucideIcon; trailing?: ReactNode; onPress?: () => void };

/** Sits inside the screen's margins, and reaches over them so that a press lights the whole width. */
export function ListRow({ title, subtitle, icon, trailing, onPress }: Props): ReactElement {
  const colors = useColors();
  const textScale = useTextScale();
  const content = (
    <View style={[styles.content, { borderBottomColor: colors.line }]}>
      {icon && <Icon icon={icon} color="muted" />}
      <View style={{ flexGrow: 1, flexBasis: MIN_WORDS_WIDTH * textScale }}>
        <Text numberOfLines={Math.ceil(2 * textScale)}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.pressable, pressed && { backgroundColor: colors.wash }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressable: { marginHorizontal: -space.margin, paddingHorizontal: space.margin },
  content: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  trailing: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end', gap: 2 },
});
