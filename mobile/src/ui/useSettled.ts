import { useEffect, useState } from 'react';
import { useDevice } from '../device/DeviceContext';

const TYPING_PAUSE_MILLISECONDS = 350;

/** Follows typed text once the typing pauses, so that a request isn't made for each key. */
export function useSettled(text: string): string {
  const { clock } = useDevice();
  const [settled, setSettled] = useState(text);
  useEffect(() => clock.after(TYPING_PAUSE_MILLISECONDS, () => setSettled(text)), [clock, text]);
  return settled;
}
