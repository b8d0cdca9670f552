import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { radius, space, TOUCH_TARGET, useColors } from '../../ui/theme';

type Props = {
  name: string;
  /** What it is set to. Undefined while it lets everything through. */
  setting: string | undefined;
  children: (close: () => void) => ReactNode;
};

/** Shows one filter, and opens its choices in a sheet. */
export function FilterPill({ name, setting, children }: Props): ReactElement {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const isSet = setting !== undefined;
  const look = isSet
    ? { borderColor: colors.brand, backgroundColor: colors.brandWash }
    : { borderColor: colors.outline };
  const close = (): void => setIsOpen(false);

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={name}
        aria-valuetext={setting}
        onPress={open}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <View style={[styles.pill, look]}>
          <Text color={isSet ? 'brand' : 'ink'} style={styles.words}>
            {setting ?? name}
          </Text>
          <Icon icon={ChevronDown} color={isSet ? 'brand' : 'muted'} size={16} />
        </View>
      </Pressable>
      <Sheet visible={isOpen} title={name} onClose={close}>
        {children(close)}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: TOUCH_TARGET, justifyContent: 'center', paddingVertical: 2 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  words: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
