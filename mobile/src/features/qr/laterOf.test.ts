import { laterOf } from './laterOf';

test.each([
  { shown: 'paid', arrived: 'open', kept: 'paid' },
  { shown: 'paid', arrived: 'cancelled', kept: 'paid' },
  { shown: 'cancelled', arrived: 'open', kept: 'cancelled' },
  { shown: 'expired', arrived: 'paid', kept: 'paid' },
] as const)('an order shown as $shown is $kept after a reply that says $arrived', ({ shown, arrived, kept }) => {
  expect(laterOf({ status: shown, payments: [] }, { status: arrived, payments: [] }).status).toBe(kept);
});

test("a slow reply doesn't take away a payment that is already shown", () => {
  const later = laterOf({ status: 'open', payments: [{ gross: 20_000 }] }, { status: 'open', payments: [] });

  expect(later.payments).toEqual([{ gross: 20_000 }]);
});
