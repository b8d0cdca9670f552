import { useRef, useState } from 'react';

export type PressHandler = () => unknown;

/** Ignores further presses until the promise that a press returned has settled. */
export function useSinglePress(onPress: PressHandler): { press: () => Promise<void>; isRunning: boolean } {
  // A second tap can arrive before the next render, so state alone wouldn't stop it.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function press(): Promise<void> {
    if (isLocked.current) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;

    isLocked.current = true;
    setIsRunning(true);
    try {
      await work;
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { press, isRunning };
}
