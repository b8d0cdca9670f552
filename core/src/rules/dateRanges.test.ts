import { expect, test } from 'vitest';
import { periodStarts, presetRange } from './dateRanges';

test.each([
  ['today', '2024-03-03', '2024-03-03'],
  ['last7Days', '2024-02-26', '2024-03-03'],
  ['thisMonth', '2024-03-01', '2024-03-03'],
  ['lastMonth', '2024-02-01', '2024-02-29'],
  ['last12Months', '2023-04-01', '2024-03-03'],
] as const)('on 3 March 2024, %s runs from %s to %s', (preset, from, to) => {
  expect(presetRange(preset, '2024-03-03')).toEqual({ from, to });
});

test.each([
  ['day', ['2024-12-31', '2025-01-01']],
  ['month', ['2024-12-01', '2025-01-01']],
] as const)("by %s, a range over New Year's Eve has the periods %j", (by, starts) => {
  expect(periodStarts({ from: '2024-12-31', to: '2025-01-01' }, by)).toEqual(starts);
});
