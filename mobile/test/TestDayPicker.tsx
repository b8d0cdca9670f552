import { TextInput } from 'react-native';
import type { DayPickerProps } from '../src/device/Device';

/** Takes a day as text. Like a calendar, it does nothing for one that is out of bounds. */
export function TestDayPicker({ day, earliest, latest, onPick }: DayPickerProps) {
  function pick(picked: string) {
    if (picked >= (earliest ?? picked) && picked <= (latest ?? picked)) onPick(picked);
  }
  return <TextInput aria-label="Day picker" value={day} onChangeText={pick} />;
}
