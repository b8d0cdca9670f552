import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeFor, chargeProblem, likelyTenders, MAX_QUANTITY, totalOf } from './cart';
import { MAX_RUPIAH } from './rupiah';

const items = [{ price: 10_000, qty: 2 }];

test('2 x 10,000 less 2,000 is 18,000', () => {
  expect(totalOf({ items, discount: 2_000 })).toBe(18_000);
});

test('20,000 for 18,000 leaves 2,000 in change', () => {
  expect(changeFor(18_000, 20_000)).toBe(2_000);
});

test.each([
  [2_000, 18_000, null],
  [2_000, 17_999, 'tendered_too_low'],
  [2_000, undefined, 'tendered_too_low'],
  [20_000, 0, null],
  [20_001, 20_000, 'discount_too_large'],
])('cash for 20,000 less %i, with %s tendered, has the problem %s', (discount, tendered, problem) => {
  expect(chargeProblem({ items, discount, method: 'cash', tendered })).toBe(problem);
});

test("a code can't be made for a total of 0", () => {
  expect(chargeProblem({ items, discount: 20_000, method: 'qris' })).toBe('nothing_to_pay');
});

test('a total is exact, or refused as too large', () => {
  const line = fc.record({
    price: fc.integer({ min: 1, max: 10 ** 9 }),
    qty: fc.integer({ min: 1, max: MAX_QUANTITY }),
  });
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), (items) => {
      const exact = items.reduce((sum, { price, qty }) => sum + BigInt(price) * BigInt(qty), 0n);

      const result = chargeProblem({ items, discount: 0, method: 'qris' }) ?? BigInt(totalOf({ items, discount: 0 }));

      expect(result).toBe(exact > MAX_RUPIAH ? 'total_too_large' : exact);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

test.each([
  [3_500, [5_000, 10_000, 20_000, 50_000, 100_000]],
  [18_000, [20_000, 50_000, 100_000]],
  [46_000, [50_000, 60_000, 100_000]],
  [100_000, []],
])('for %i a customer likely hands over one of %j', (total, tenders) => {
  expect(likelyTenders(total)).toEqual(tenders);
});
