import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Button, type Action } from './Button';
import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { RadioList, type Choice } from './RadioList';
import { Sheet } from './Sheet';
import { useFormField } from './useFormField';

type Props = {
  name: string;
  label: string;
  choices: readonly Choice[];
  /** Offered below the choices, such as a way to add one. */
  action?: Action;
};

/** A field of the enclosing Formik form that opens its choices in a sheet. */
export function ChoiceField({ name, label, choices, action }: Props): ReactElement {
  const { value, change, problem } = useFormField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);

  function choose(newValue: string): void {
    change(newValue);
    setIsOpen(false);
  }

  function act(): void {
    setIsOpen(false);
    action?.onPress();
  }

  return (
    <FieldFrame label={label} error={problem}>
      <PickerBox
        label={label}
        chosen={chosen?.label}
        icon={ChevronDown}
        hasProblem={problem !== undefined}
        onOpen={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <RadioList choices={choices} value={value} onChange={choose} />
        {action && <Button variant="secondary" label={action.label} onPress={act} />}
      </Sheet>
    </FieldFrame>
  );
}
