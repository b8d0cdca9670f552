import type { Language } from '@qris/core/rules/language';
import { createI18n } from '../../i18n/createI18n';
import { alertTitles } from './alertTitles';

const atHalfPastTen = (language: Language = 'en') => ({
  t: createI18n(language).t,
  language,
  now: Date.parse('2025-03-01T10:30:00+07:00'),
});
const paid = (gross: number, time: string, day = '2025-03-01') => ({
  gross,
  oddities: [],
  createdAt: `${day}T${time}+07:00`,
});

test('a payment five minutes old is still worded as just received', () => {
  const payments = [paid(50_000, '10:25:00')];

  expect(alertTitles({ payments, afterGap: false }, atHalfPastTen())).toEqual(['Rp50.000 received']);
});

test('a payment over five minutes old is worded with its time', () => {
  const payments = [paid(50_000, '10:24:59')];

  expect(alertTitles({ payments, afterGap: false }, atHalfPastTen())).toEqual(['Rp50.000 paid earlier, 10:24 WIB']);
});

test("another day's payment is worded with its date", () => {
  const payments = [paid(50_000, '10:29:00', '2025-02-27')];

  expect(alertTitles({ payments, afterGap: true }, atHalfPastTen('id'))).toEqual([
    'Rp50.000 dibayar sebelumnya, 27 Feb 2025, 10.29 WIB',
  ]);
});

test('two customers who pay at the same moment get a line each', () => {
  const payments = [paid(10_000, '10:30:00'), paid(20_000, '10:30:00')];

  expect(alertTitles({ payments, afterGap: false }, atHalfPastTen())).toEqual([
    'Rp10.000 received',
    'Rp20.000 received',
  ]);
});

test('old payments that arrive with a new one share a line, apart from it', () => {
  const payments = [paid(10_000, '08:00:00'), paid(20_000, '09:00:00'), paid(5_000, '10:30:00')];

  expect(alertTitles({ payments, afterGap: false }, atHalfPastTen())).toEqual([
    '2 earlier payments, Rp30.000 in all',
    'Rp5.000 received',
  ]);
});

test.each([
  ['underpaid', 'Underpaid: Rp10.000 received'],
  ['extra', 'Extra payment: Rp10.000 received'],
])("a payment marked %s doesn't read like an ordinary one", (oddity, title) => {
  const payments = [{ ...paid(10_000, '10:30:00'), oddities: [oddity] }];

  expect(alertTitles({ payments, afterGap: false }, atHalfPastTen())).toEqual([title]);
});
