import { expect, test } from 'vitest';
import { mostToWithdraw } from './withdrawal';

test.each([
  [100_000, 97_500],
  [2_500, 0],
  [1_000, 0],
])('with %i and a fee of 2,500, "Withdraw all" is %i', (balance, amount) => {
  expect(mostToWithdraw(balance, 2_500)).toBe(amount);
});
