import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, normalizePhone } from './phone';

test.each([
  '081234567890',
  '81234567890',
  '6281234567890',
  '+62 812-3456-7890',
  '+62 0812 3456 7890',
  '(+62) 812.3456.7890',
  '006281234567890',
  '\u202a+62 812\u20113456\u20117890\u202c',
])('%j is the account +6281234567890', (text) => {
  expect(normalizePhone(text)).toBe('+6281234567890');
});

test.each([
  ['nothing', ''],
  ['a landline', '021 5550 1234'],
  ['a toll-free number', '0800 1234 5678'],
  ['a Japanese number', '+81 2345 67890'],
  ['too few digits', '081234567'],
  ['too many digits', '08123456789012'],
  ['a letter for a digit', '08123456789O'],
])('%s is refused', (_kind, text) => {
  expect(normalizePhone(text)).toBeNull();
});

test('a number is shown in the local style', () => {
  expect(formatPhone('+6281234567890')).toBe('0812-3456-7890');
});

test('any number reads back from how it is shown', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+628[1-35-9]\d{7,10}$/), (phone) => {
      expect(normalizePhone(formatPhone(phone))).toBe(phone);
    }),
    { seed: 1 },
  );
});
