import { parseQris, qrisChecksum, qrisRefusals } from '@qris/core/rules/qris';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const twoDigits = (number: number) => String(number).padStart(2, '0');
const field = (tag: string, value: string) => tag + twoDigits([...value].length) + value;

const GOOD_FIELDS = {
  '51': field('00', 'ID.CO.QRIS.WWW') + field('02', 'ID1020000000001'),
  '52': '5812',
  '53': '360',
  '54': '1000',
  '58': 'ID',
  '59': 'Warung',
  '60': 'Bandung',
  '62': field('05', 'QO-7F3A'),
};

const anyText = fc.oneof(fc.string({ unit: 'binary', maxLength: 40 }), fc.stringMatching(/^[\d.]{0,30}$/));

/** With a right checksum, so that the reader gets as far as the spoiled field. */
const spoiledCode = fc
  .tuple(fc.constantFrom('01', '26', '55', '56', '57', ...Object.keys(GOOD_FIELDS)), anyText)
  .map(([tag, value]) => {
    const fields = Object.entries({ ...GOOD_FIELDS, [tag]: value }).map((entry) => field(...entry));
    const text = `000201${fields.join('')}6304`;
    return text + qrisChecksum(text);
  });

const texts = fc.sample(fc.oneof(anyText, spoiledCode), { seed: 1, numRuns: 3_000 });

function mishandledBy(read: typeof parseQris) {
  return texts.filter((text) => {
    try {
      const reading = read(text);
      return !reading.ok && !(reading.refusal in qrisRefusals);
    } catch {
      return true;
    }
  });
}

test('any text is read, or refused for a named reason', () => {
  expect(mishandledBy(parseQris)).toEqual([]);
});

test('some of the spoiled codes are read to their end', () => {
  expect(texts.some((text) => parseQris(text).ok)).toBe(true);
});

test.each([
  ['throws on text that is not Latin', (text) => parseQris(atob(btoa(text)))],
  ['refuses without a reason', (text) => ({ ...parseQris(text), refusal: undefined })],
])('a planted reader that %s is caught', (_bug, read) => {
  expect(mishandledBy(read)).not.toEqual([]);
});
