import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { fieldBox, FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { RadioList, type Choice } from './RadioList';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { space, useColors } from './theme';
import { useFormField } from './useFormField';

type Props = { name: string; label: string; choices: readonly Choice[] };

/** A field of the enclosing Formik form that opens its choices in a sheet. */
export function ChoiceField({ name, label, choices }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { value, change, problem } = useFormField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function choose(newValue: string): void {
    change(newValue);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} error={problem}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={chosen?.label}
        onPress={open}
        style={({ pressed }) => [
          styles.box,
          {
            backgroundColor: pressed ? colors.line : colors.wash,
            borderColor: problem ? colors.failed : colors.outline,
          },
        ]}
      >
        <Text color={chosen ? 'ink' : 'muted'} style={styles.value}>
          {chosen?.label ?? t('common.choose')}
        </Text>
        <Icon icon={ChevronDown} color="muted" size={20} />
      </Pressable>
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <RadioList choices={choices} value={value} onChange={choose} />
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { ...fieldBox, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1 },
});
