import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { fieldBox } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { space, useColors } from './theme';

type Props = { label: string; chosen: string | undefined; icon: LucideIcon; hasProblem: boolean; onOpen: () => void };

/** Looks like a text field, and opens something to choose from. */
export function PickerBox({ label, chosen, icon, hasProblem, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const borderColor = hasProblem ? colors.failed : colors.outline;

  function open(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={chosen}
      onPress={open}
      style={({ pressed }) => [styles.box, { backgroundColor: pressed ? colors.line : colors.wash, borderColor }]}
    >
      <Text color={chosen ? 'ink' : 'muted'} style={styles.value}>
        {chosen ?? t('common.choose')}
      </Text>
      <Icon icon={icon} color="muted" size={20} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: { ...fieldBox, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1 },
});
