import { randomUUID } from 'node:crypto';
import type { World } from './world';

/** The body for `POST /shifts`: a shift opened now, with a float of 100,000. */
export function shiftRecord({ clock }: Pick<World, 'clock'>, cashierUid: string, fields = {}) {
  const openedAt = clock.now().toISOString();
  return { id: randomUUID(), cashierUid, openedAt, openingFloat: 100_000, movements: [], closing: null, ...fields };
}
