import { readToken } from './readToken';

test.each(['01234567890123456789', '0123-4567-8901-2345-6789', '0123 4567 8901 2345 6789/PELANGGAN/R1'])(
  'the token in %s is shown in fours, with its leading zero',
  (serial) => {
    expect(readToken(serial)?.digits).toBe('0123 4567 8901 2345 6789');
  },
);

test('the usual details are told apart', () => {
  const token = readToken('01234567890123456789/PELANGGAN/R1/900VA/13,5');

  expect(token).toMatchObject({ owner: 'PELANGGAN', tariff: 'R1/900VA', kilowattHours: '13,5' });
});

test('details in another shape are kept whole', () => {
  expect(readToken('01234567890123456789/PELANGGAN/13,5')?.otherDetails).toBe('PELANGGAN/13,5');
});

test('a serial of another shape is not taken for a token', () => {
  expect(readToken('0123456789012345678')).toBeNull();
});
