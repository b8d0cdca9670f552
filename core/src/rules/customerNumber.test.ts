import { expect, test } from 'vitest';
import { normalizeCustomerNumber } from './customerNumber';

test.each([
  ['credit', '+62 812-3456-7890', '081234567890'],
  ['data', '0212345678', null],
  ['electricity', '01 2345.6789-0', '01234567890'],
  ['electricity', '1234567890', null],
  ['bills', '0001 2345 67890', '0001234567890'],
  ['bills', '12a456', null],
])('for %s, %s reads as %s', (category, typed, number) => {
  expect(normalizeCustomerNumber(category, typed)).toBe(number);
});
