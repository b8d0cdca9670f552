import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextDueDate, periodsBehind } from './recurrence';

test.each([
  ['monthly', '2025-01-31', ['2025-01-31', '2025-02-28', '2025-03-31']],
  ['monthly', '2023-12-30', ['2023-12-30', '2024-01-30', '2024-02-29']],
  ['weekly', '2025-12-25', ['2025-12-25', '2026-01-01', '2026-01-08']],
  ['none', '2025-01-31', ['2025-01-31', '2025-01-31', '2025-01-31']],
] as const)('with the recurrence %s, payments move %s through %j', (recurrence, firstDueDate, days) => {
  expect([0, 1, 2].map((usesCount) => nextDueDate({ firstDueDate, recurrence, usesCount }))).toEqual(days);
});

test.each([
  { today: '2025-01-31', usesCount: 0, maxUses: null, behind: 0 },
  { today: '2025-02-01', usesCount: 0, maxUses: null, behind: 1 },
  { today: '2025-03-01', usesCount: 0, maxUses: null, behind: 2 },
  { today: '2025-03-01', usesCount: 3, maxUses: null, behind: 0 },
  { today: '2026-01-01', usesCount: 1, maxUses: 3, behind: 2 },
])(
  'monthly from 31 January, with $usesCount of $maxUses paid, is $behind behind on $today',
  ({ today, behind, ...uses }) => {
    expect(periodsBehind({ firstDueDate: '2025-01-31', recurrence: 'monthly', ...uses }, today)).toBe(behind);
  },
);

test('the periods behind are the payments that it takes to catch up', () => {
  const anyDay = fc
    .date({ min: new Date('2023-01-01'), max: new Date('2026-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  fc.assert(
    fc.property(anyDay, anyDay, fc.constantFrom('weekly', 'monthly'), (firstDueDate, today, recurrence) => {
      let payments = 0;
      while (String(nextDueDate({ firstDueDate, recurrence, usesCount: payments })) < today) payments++;

      expect(periodsBehind({ firstDueDate, recurrence, usesCount: 0, maxUses: null }, today)).toBe(payments);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
