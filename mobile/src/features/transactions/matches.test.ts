import { matches } from './matches';

test.each([
  ['cash', 'qris'],
  ['qris', 'cash'],
])('the method filter counts a %s refund under that method, and not under %s', (refundMethod, other) => {
  const refund = { type: 'refund', refundMethod, createdAt: '2025-03-14T10:00:00+07:00' };

  expect(matches(refund, { method: refundMethod })).toBe(true);
  expect(matches(refund, { method: other })).toBe(false);
});
