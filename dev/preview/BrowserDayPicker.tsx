import { useState, type ReactElement } from 'react';
import type { DayPickerProps } from '../../mobile/src/device/Device';
import { Button } from '../../mobile/src/ui/Button';
import { Sheet } from '../../mobile/src/ui/Sheet';

export function BrowserDayPicker({ title, day, earliest, latest, onPick, onDismiss }: DayPickerProps): ReactElement {
  const [picked, setPicked] = useState(day);
  return (
    <Sheet visible title={title} onClose={onDismiss}>
      <input
        type="date"
        aria-label={title}
        defaultValue={day}
        min={earliest}
        max={latest}
        onChange={({ target }) => setPicked(target.validity.valid ? target.value : '')}
      />
      <Button label="OK" disabled={picked === ''} onPress={() => onPick(picked)} />
    </Sheet>
  );
}
