import { ok } from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 60_000;
const POLL_MS = 25;

export async function waitUntil(what: string, isSo: () => boolean | Promise<boolean>) {
  const deadline = AbortSignal.timeout(PATIENCE_MS);
  while (!(await isSo())) {
    ok(!deadline.aborted, `Gave up waiting until ${what}`);
    await sleep(POLL_MS);
  }
}
