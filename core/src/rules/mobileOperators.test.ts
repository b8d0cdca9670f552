import { expect, test } from 'vitest';
import { mobileOperatorsOf } from './mobileOperators';

test.each([
  ['0812', ['Telkomsel']],
  ['+62 857-1234-5678', ['Indosat']],
  ['62878', ['XL']],
  ['+62 0838', ['Axis']],
  ['896123', ['Tri']],
  ['0881', ['Smartfren']],
  ['0851', ['Telkomsel', 'by.U']],
  ['081', []],
  ['0800', []],
])('%s belongs to %j', (typed, operators) => {
  expect(mobileOperatorsOf(typed)).toEqual(operators);
});
