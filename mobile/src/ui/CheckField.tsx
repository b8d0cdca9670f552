import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { space, TOUCH_TARGET } from './theme';
import { useFormField } from './useFormField';

/** A tick box of the enclosing Formik form. */
export function CheckField({ name, label }: { name: string; label: string }): ReactElement {
  const { value: isChecked, change, problem } = useFormField<boolean>(name);
  return (
    <FieldFrame error={problem}>
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => change(!isChecked)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        {isChecked ? <Icon icon={SquareCheck} color="brand" /> : <Icon icon={Square} color="muted" />}
        <Text style={styles.label}>{label}</Text>
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  pressed: { opacity: 0.6 },
  label: { flex: 1 },
});
