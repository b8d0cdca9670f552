import { parseQris } from '@qris/core/rules/qris';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { writeDynamicQris, writeStaticQris } from './writeQris';

const payee = {
  acquirerMerchantId: '0000000042',
  nmid: 'ID1020000000007',
  name: 'Warung Contoh',
  city: 'Bandung',
  postalCode: '40111',
  mcc: '5812',
};
const reference = '123456789012345678901234';

const accounts = [
  '26620015COM.EXAMPLE.WWW0118936000000000000042021000000000420303UMI',
  '51440014ID.CO.QRIS.WWW0215ID10200000000070303UMI',
];
const address = ['5802ID', '5913Warung Contoh', '6007Bandung', '610540111'];

test('a static payload has every required field, in order', () => {
  const fields = ['000201', '010211', ...accounts, '52045812', '5303360', ...address, '63040AE8'];

  expect(writeStaticQris(payee)).toBe(fields.join(''));
});

test('a dynamic payload adds the amount and the reference', () => {
  const opening = ['000201', '010212', ...accounts, '52045812', '5303360'];
  const fields = [...opening, '540525000', ...address, `62280524${reference}`, '6304616E'];

  expect(writeDynamicQris(payee, 25_000, reference)).toBe(fields.join(''));
});

test.each([
  ['Warung Makan Sederhana Sekali Rasa', 'Warung Makan Sederhana Se'],
  ['Kafé Señor', 'Kafe Senor'],
  ['Kopi|Roti\nBakar', 'Kopi Roti Bakar'],
  ['茶', '-'],
])('the name %j is written as %j', (name, written) => {
  expect(parseQris(writeStaticQris({ ...payee, name })).code.name).toBe(written);
});

test('any name, city and amount make a payload within the limits of QRIS', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 100, size: 'max' });
  const writing = fc.property(text, text, fc.integer({ min: 1, max: 9_999_999_999_999 }), (name, city, amount) => {
    const payload = writeDynamicQris({ ...payee, name, city }, amount, reference);
    const { code } = parseQris(payload);

    expect(payload).toMatch(/^[ -{}~]+$/);
    expect(code).toMatchObject({ amount, reference });
    expect(code.name.length).toBeLessThanOrEqual(25);
    expect(code.city.length).toBeLessThanOrEqual(15);
  });

  fc.assert(writing, { seed: 1 });
});
