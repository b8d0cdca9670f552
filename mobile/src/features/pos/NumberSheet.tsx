import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Digits } from '../../ui/Digits';
import { Keypad } from '../../ui/Keypad';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

type Props = {
  title: string;
  format: (value: number) => string;
  most: number;
  tooLargeMessage: string;
  confirmLabel: string;
  /** What confirming 0 does, such as removing the discount. */
  zeroLabel: string;
  onConfirm: (value: number) => void;
  onClose: () => void;
};

/** Asks for a whole number from 0 to `most`. */
export function NumberSheet({
  title,
  format,
  most,
  tooLargeMessage,
  confirmLabel,
  zeroLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const [value, setValue] = useState(0);
  const isTooLarge = value > most;

  function confirm(): void {
    onClose();
    onConfirm(value);
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      {isTooLarge && (
        <Text color="failed" role="alert" aria-live="polite" centered>
          {tooLargeMessage}
        </Text>
      )}
      <Digits text={format(value)} variant="amount" aria-live="polite" centered />
      <Keypad value={value} onChange={setValue} />
      <Button label={value === 0 ? zeroLabel : confirmLabel} disabled={isTooLarge} onPress={confirm} />
    </Sheet>
  );
}
