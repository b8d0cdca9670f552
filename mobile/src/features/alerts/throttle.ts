import type { Clock } from '../../device/Device';

/** The first call runs at once. Any number of calls in the pause after a run share one more, at its end. */
export function throttle(clock: Clock, pauseMilliseconds: number, work: () => void): () => void {
  let isPausing = false;
  let isOwed = false;

  return function run(): void {
    isOwed = isPausing;
    if (isPausing) return;

    isPausing = true;
    clock.after(pauseMilliseconds, () => {
      isPausing = false;
      if (isOwed) run();
    });
    work();
  };
}
