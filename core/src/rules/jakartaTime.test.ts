import fc from 'fast-check';
import { expect, test } from 'vitest';
import { endOfJakartaDay, formatDay, formatDayAndTime, formatTime, jakartaDay, startOfJakartaDay } from './jakartaTime';

const anyTime = fc.date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });

test.each([
  ['2025-01-31T16:59:59.999Z', '2025-01-31'],
  ['2025-01-31T17:00:00Z', '2025-02-01'],
  ['2025-01-31T17:30:00Z', '2025-02-01'],
  ['2025-03-01T00:30:00+09:00', '2025-02-28'],
])('%s belongs to %s', (time, day) => {
  expect(jakartaDay(time)).toBe(day);
});

test('a day begins at 17:00 UTC on the day before', () => {
  expect(startOfJakartaDay('2025-02-01')).toEqual(new Date('2025-01-31T17:00:00Z'));
});

test('a day ends where the next begins', () => {
  expect(endOfJakartaDay('2024-02-28')).toEqual(startOfJakartaDay('2024-02-29'));
});

test('the day of any moment agrees with the time zone database', () => {
  const calendar = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Jakarta' });
  fc.assert(
    fc.property(anyTime, (time) => {
      expect(jakartaDay(time)).toBe(calendar.format(time));
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

test('a time is labelled WIB, with the mark of each language', () => {
  expect(formatTime('2025-08-17T03:05:00Z', 'id')).toBe('10.05 WIB');
  expect(formatTime('2025-08-17T03:05:00Z', 'en')).toBe('10:05 WIB');
});

test('a day names its month in each language', () => {
  expect(formatDay('2025-05-01', 'id')).toBe('1 Mei 2025');
  expect(formatDay('2025-05-01', 'en')).toBe('1 May 2025');
});

test("a full time shows Jakarta's day, not UTC's", () => {
  expect(formatDayAndTime('2024-12-31T17:30:00Z', 'en')).toBe('1 Jan 2025, 00:30 WIB');
});
