import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export type Choice<Value extends string = string> = { value: Value; label: string; detail?: string };

type Props<Value extends string> = {
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function RadioList<Value extends string>({ choices, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="radiogroup">
      {choices.map((choice) => (
        <Pressable
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <ListRow
            title={choice.label}
            subtitle={choice.detail}
            trailing={choice.value === value && <Icon icon={Check} color="brand" />}
          />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
