import fc from 'fast-check';
import { expect, test } from 'vitest';
import { feeFor } from './fee';
import { MAX_RUPIAH } from './rupiah';

test.each([
  [50_000, 30, 150],
  [10_500, 70, 74],
  [100_500, 70, 704],
  [166, 30, 0],
  [167, 30, 1],
  [9_999_999_999_500, 70, 69_999_999_997],
])('%i at %i basis points costs %i', (gross, basisPoints, fee) => {
  expect(feeFor(gross, { basisPoints, freeUpTo: 0 })).toBe(fee);
});

test('a payment at the top of the free band costs nothing', () => {
  expect(feeFor(500_000, { basisPoints: 30, freeUpTo: 500_000 })).toBe(0);
});

test('above the free band the rate applies to the whole payment', () => {
  expect(feeFor(500_001, { basisPoints: 30, freeUpTo: 500_000 })).toBe(1_500);
});

test('a fee is within half a rupiah of the exact share, and a half goes up', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_RUPIAH }), fc.integer({ min: 0, max: 10_000 }), (gross, basisPoints) => {
      const fee = feeFor(gross, { basisPoints, freeUpTo: 0 });

      const excessInTenThousandths = BigInt(fee) * 10_000n - BigInt(gross) * BigInt(basisPoints);
      expect(excessInTenThousandths).toBeGreaterThan(-5_000n);
      expect(excessInTenThousandths).toBeLessThanOrEqual(5_000n);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});
