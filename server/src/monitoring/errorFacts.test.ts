import { expect, test } from 'vitest';
import { errorFacts } from './errorFacts';

test.each([
  ['No account for +62 812-3456-7890', 'No account for +…'],
  ['NIK 3273014501900001 and PIN 135790 differ', 'NIK … and PIN … differ'],
  ['Bearer Zm9vYmFyLXNlY3JldC10b2tlbi1mb3ItdGVzdHM failed', 'Bearer … failed'],
  ["Couldn't open https://pay.example.com/pay/abc", "Couldn't open …"],
  ['No route for /pay/02db71fcc472cd5c6483583a1ab178b8', 'No route for …'],
  ['<pembeli@example.com> was rejected', '… was rejected'],
  ['"{"name":"Pembeli Contoh"" is not valid JSON', '… is not valid JSON'],
  ['The provider answered 503', 'The provider answered 503'],
])('%s is kept as: %s', (message, kept) => {
  expect(errorFacts(new Error(message)).message).toBe(kept);
});

test("an error's other fields, and the message in its stack, are left behind", () => {
  const error = Object.assign(new Error('Failed for 081234567890'), { body: { name: 'Pembeli Contoh' } });

  const facts = errorFacts(error);

  expect(JSON.stringify(facts)).not.toMatch(/081234567890|Pembeli/);
  expect(facts.stack).toContain('errorFacts.test.ts');
});

test('an error with no message is known by its code', () => {
  const error = Object.assign(new AggregateError([]), { code: 'ECONNREFUSED' });

  expect(errorFacts(error).message).toBe('ECONNREFUSED');
});
