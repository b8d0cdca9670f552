import { scrubEvent } from './scrubEvent';

test.each([
  ['a phone number', '0812-3456-7890'],
  ['an account number', '0123456789'],
  ['an ID number', '3273014501900001'],
  ['a PIN', '135790'],
  ['a token', 'GRVwGQPMRxX-aJuxREaBTaWbqwukDhjuxoHifbzbrhx'],
  ['an invoice link', 'https://pay.example.com/pay/abc'],
  ["a payer's mail address", 'pembeli@example.com'],
  ["a payer's quoted name", '"Pelanggan Contoh"'],
])("%s is taken out of an error's message", (_what, secret) => {
  const event = scrubEvent({ exception: { values: [{ type: 'Error', value: `Cannot use ${secret} here` }] } });

  expect(event.exception.values[0].value).toBe('Cannot use … here');
});

test("requests, breadcrumbs, extras, the user and the phone's name are left out", () => {
  const event = scrubEvent({
    message: 'secret',
    request: { url: 'secret' },
    breadcrumbs: [{ message: 'secret' }],
    extra: { body: 'secret' },
    user: { id: 'secret' },
    tags: { other: 'secret' },
    contexts: { device: { name: 'secret' }, state: { value: 'secret' } },
  });

  expect(JSON.stringify(event)).not.toContain('secret');
});

test('the merchant, the release and the stack are kept', () => {
  const crash = {
    type: 'TypeError',
    value: 'total is not a function',
    stacktrace: { frames: [{ lineno: 1, colno: 48213 }] },
  };
  const event = {
    release: '1.0+1',
    tags: { merchantId: '7f3a9c21-5b7e-4c1d-9a40-0c2f6e8d1b55' },
    exception: { values: [crash] },
  };

  expect(scrubEvent(event)).toMatchObject(event);
});
