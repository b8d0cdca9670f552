import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Stop } from '../device/Device';

/** The screen stays on while any tag is held, so each caller gets its own. */
export function keepAwake(): Stop {
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag);
  return () => void activation.then(() => deactivateKeepAwake(tag));
}
