import type { ReactElement } from 'react';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import type { PressHandler } from './useSinglePress';

type Props = {
  visible: boolean;
  title: string;
  message: string;
  /** Why confirming failed. */
  failure?: string | null;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: PressHandler;
  onCancel: () => void;
};

export function ConfirmSheet({
  visible,
  title,
  message,
  failure = null,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Sheet visible={visible} title={title} onClose={onCancel}>
      <Text color="muted">{message}</Text>
      {failure !== null && <Banner tone="failed" message={failure} />}
      <Button label={confirmLabel} onPress={onConfirm} />
      <Button label={cancelLabel} onPress={onCancel} variant="secondary" />
    </Sheet>
  );
}
