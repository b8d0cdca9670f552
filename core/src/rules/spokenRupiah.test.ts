import { expect, test } from 'vitest';
import { spokenRupiah } from './spokenRupiah';

test.each([
  [1, 'satu'],
  [10, 'sepuluh'],
  [19, 'sembilan belas'],
  [110, 'seratus sepuluh'],
  [1_000, 'seribu'],
  [11_000, 'sebelas ribu'],
  [21_000, 'dua puluh satu ribu'],
  [49_850, 'empat puluh sembilan ribu delapan ratus lima puluh'],
  [101_000, 'seratus satu ribu'],
  [1_000_000, 'satu juta'],
  [1_001_000, 'satu juta seribu'],
  [9_002_000_000_007, 'sembilan triliun dua miliar tujuh'],
])('%i is said as %s', (amount, words) => {
  expect(spokenRupiah(amount)).toBe(`${words} rupiah`);
});
