import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Choice } from './RadioList';
import { Text } from './Text';
import { space, TOUCH_TARGET, useColors } from './theme';

type Props<Value extends string> = {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A few parts of one screen, all in view at once. */
export function TabRow<Value extends string>({ choices, value, onChange }: Props<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="tablist" style={styles.row}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        const underline = { borderBottomColor: isChosen ? colors.brand : colors.line };
        return (
          <Pressable
            key={choice.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(choice.value)}
            style={({ pressed }) => [styles.tab, underline, pressed && { backgroundColor: colors.wash }]}
          >
            <Text variant="label" color={isChosen ? 'brand' : 'muted'}>
              {choice.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.margin, marginBottom: space.sm },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
  },
});
