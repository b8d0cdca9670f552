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

test('any text is read, or refused for a named reason', () => {
  const readings = fc.sample(fc.oneof(anyText, spoiledCode), { seed: 1, numRuns: 3_000 }).map(parseQris);

  const outcomes = new Set(readings.map((reading) => (reading.ok ? 'read' : reading.refusal)));

  expect(outcomes).toContain('read');
  expect(['read', ...Object.keys(qrisRefusals)]).toEqual(expect.arrayContaining([...outcomes]));
});
