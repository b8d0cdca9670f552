import { createI18n } from './createI18n';
import { timeText } from './timeText';

test.each([
  ['2025-03-01T00:00:00+07:00', '00.00 WIB'],
  ['2025-02-28T23:59:00+07:00', 'Kemarin, 23.59 WIB'],
  ['2025-02-27T23:59:00+07:00', '27 Feb 2025, 23.59 WIB'],
  ['2025-03-02T00:10:00+07:00', '2 Mar 2025, 00.10 WIB'],
])('just after midnight on 1 March, %s reads "%s"', (time, text) => {
  const now = Date.parse('2025-03-01T00:10:00+07:00');

  expect(timeText(time, { t: createI18n('id').t, language: 'id', now })).toBe(text);
});
