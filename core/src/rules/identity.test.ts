import { expect, test } from 'vitest';
import { isIdNumber, isTaxId, maskNumber, normalizeTaxId, withoutSeparators } from './identity';

test.each([
  ["a man's", '3273010501900001'],
  ["a woman's, with 40 added to the day", '3273017112900001'],
  ['one for 29 February', '9601012902000001'],
])('%s ID number is accepted', (_kind, digits) => {
  expect(isIdNumber(digits)).toBe(true);
});

test.each([
  ['15 digits', '327301050190001'],
  ['an unknown province', '2273010501900001'],
  ['day 32', '3273013201900001'],
  ['day 40', '3273014001900001'],
  ['31 April', '3273017104900001'],
  ['month 0', '3273010500900001'],
  ['month 13', '3273010513900001'],
])('an ID number with %s is refused', (_fault, digits) => {
  expect(isIdNumber(digits)).toBe(false);
});

test('spaces, dots and dashes in a pasted number are ignored', () => {
  expect(withoutSeparators('\u202a32.73.01 050190\u20130001 ')).toBe('3273010501900001');
});

test('an old tax number is the same as its new form', () => {
  expect(normalizeTaxId('01.312.166.0-091.000')).toBe('0013121660091000');
});

test.each(['0013121660091000', '3273010501900001'])('%s is a tax number', (digits) => {
  expect(isTaxId(digits)).toBe(true);
});

test.each(['0013121670091000', '0031121660091000', '00131216600910', '9999999999999999'])(
  '%s is not a tax number',
  (digits) => {
    expect(isTaxId(digits)).toBe(false);
  },
);

test('a masked number shows its last four digits', () => {
  expect(maskNumber('3273010501900001')).toBe('••••••••••••0001');
});
