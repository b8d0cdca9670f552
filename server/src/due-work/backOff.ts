const MAX_WAIT_MS = 60 * 60_000;

/** When to ask again about something begun at `since`: after a quarter of its age, and within the hour. */
export function backOff(since: Date, now: Date, minSeconds: number): Date {
  const ageMs = now.getTime() - since.getTime();
  const waitMs = Math.min(Math.max(ageMs / 4, minSeconds * 1000), MAX_WAIT_MS);
  return new Date(now.getTime() + waitMs);
}
