import type { RefusalCode } from '@qris/core/api/refusals';
import { isRefusal } from './errors';

/** When the wait ends, if the error is that refusal. */
export function retryAtOf(error: unknown, code: RefusalCode): string | undefined {
  return isRefusal(error, code) ? error.retryAt : undefined;
}

export function secondsUntil(time: string | undefined, now: number): number {
  return time === undefined ? 0 : Math.max(0, Math.ceil((Date.parse(time) - now) / 1_000));
}
