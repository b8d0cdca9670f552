import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import type { Choice } from './RadioList';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET, useColors } from './theme';

type Props<Value extends string> = {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A list's filter: one choice from a row that scrolls from edge to edge. */
export function ChipRow<Value extends string>({ choices, value, onChange }: Props<Value>): ReactElement {
  const colors = useColors();
  const chosenLook = { borderColor: colors.brand, backgroundColor: colors.brandWash };

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.chip, isChosen ? chosenLook : { borderColor: colors.outline }]}>
              <Text color={isChosen ? 'brand' : 'ink'}>{choice.label}</Text>
            </View>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.margin },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: { paddingHorizontal: space.lg, paddingVertical: 6, borderWidth: 1, borderRadius: radius.full },
  pressed: { opacity: 0.6 },
});
