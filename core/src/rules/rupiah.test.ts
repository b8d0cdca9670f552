import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRupiah, MAX_RUPIAH, parseRupiah } from './rupiah';

test.each([
  [0, 'Rp0'],
  [999, 'Rp999'],
  [18_000, 'Rp18.000'],
  [-102_500, '-Rp102.500'],
  [MAX_RUPIAH, 'Rp9.999.999.999.999'],
])('%i is written %s', (amount, text) => {
  expect(formatRupiah(amount)).toBe(text);
});

test.each([
  '20000',
  '020000',
  '20.000',
  '20,000',
  '20 000',
  'Rp 20.000,-',
  'Rp20.000,00',
  'rp. 20.000',
  'Rp\u00a020.000',
  'IDR 20,000.00',
  ' 20000\n',
])('%j is twenty thousand', (text) => {
  expect(parseRupiah(text)).toEqual({ ok: true, amount: 20_000 });
});

test.each([
  ['', 'required'],
  ['Rp ', 'required'],
  ['20,5', 'not_whole_rupiah'],
  ['20.000,50', 'not_whole_rupiah'],
  ['20.000.00', 'not_whole_rupiah'],
  ['20.000,000', 'not_whole_rupiah'],
  ['0.500', 'not_whole_rupiah'],
  ['2e4', 'not_whole_rupiah'],
  ['-20.000', 'amount_too_small'],
  ['10.000.000.000.000', 'amount_too_large'],
])('%j is refused as %s', (text, problem) => {
  expect(parseRupiah(text)).toEqual({ ok: false, problem });
});

test('any amount reads back from how it is written', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_RUPIAH }), (amount) => {
      expect(parseRupiah(formatRupiah(amount))).toEqual({ ok: true, amount });
    }),
    { seed: 1, numRuns: 1_000 },
  );
});
