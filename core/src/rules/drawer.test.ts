import { expect, test } from 'vitest';
import { expectedCash } from './drawer';

test('a drawer holds its float, its sales and what was paid in, less what was paid out', () => {
  const movements = [
    { direction: 'in', amount: 50_000 },
    { direction: 'out', amount: 22_000 },
    { direction: 'out', amount: 3_000 },
  ];

  expect(expectedCash({ openingFloat: 100_000, cashSales: { total: 18_000 }, movements })).toBe(143_000);
});
