import { PhoneClock } from '../../../test/PhoneClock';
import { throttle } from './throttle';

test('a burst of calls runs once at its start and once after the pause', () => {
  const clock = new PhoneClock();
  let runs = 0;
  const call = throttle(clock, 1_000, () => (runs += 1));

  for (let count = 0; count < 50; count += 1) call();
  expect(runs).toBe(1);

  clock.advanceSeconds(1);
  clock.advanceSeconds(1);
  expect(runs).toBe(2);
});
