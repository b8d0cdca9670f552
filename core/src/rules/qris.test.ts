import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseQris, qrisChecksum } from './qris';

const field = (tag, value) => `${tag}${String([...value].length).padStart(2, '0')}${value}`;
const seal = (fields) => `000201${fields}6304${qrisChecksum(`000201${fields}6304`)}`;

const sticker = {
  '01': '11',
  26: field('00', 'COM.EXAMPLE.WWW') + field('01', '936000000000000042') + field('02', 'M42') + field('03', 'UMI'),
  51: field('00', 'ID.CO.QRIS.WWW') + field('02', 'ID1020000000001') + field('03', 'UMI'),
  52: '5812',
  53: '360',
  58: 'ID',
  59: 'Warung Contoh',
  60: 'Bandung',
  61: '40111',
};

/** The sticker's fields in tag order, with some changed. Null leaves one out. */
function fieldsWith(changes) {
  return Object.entries({ ...sticker, ...changes })
    .filter(([, value]) => value !== null)
    .map(([tag, value]) => field(tag, value))
    .sort()
    .join('');
}

const payloadWith = (changes) => seal(fieldsWith(changes));
const codeWith = (changes) => parseQris(payloadWith(changes)).code;

test('the checksum of 123456789 is 29B1', () => {
  expect(qrisChecksum('123456789')).toBe('29B1');
});

test('a static code names its merchant and leaves the amount to the payer', () => {
  expect(codeWith({})).toEqual({
    kind: 'static',
    name: 'Warung Contoh',
    city: 'Bandung',
    nmid: 'ID1020000000001',
    amount: null,
    reference: null,
    accounts: [{ domain: 'COM.EXAMPLE.WWW', pan: '936000000000000042', merchantId: 'M42' }],
  });
});

test('a dynamic code carries its amount and reference', () => {
  const code = codeWith({ '01': '12', 54: '25000', 62: field('05', 'QO-7F3A') });

  expect(code).toMatchObject({ kind: 'dynamic', amount: 25_000, reference: 'QO-7F3A' });
});

describe('an odd code is still read', () => {
  test.each([
    ['an amount that ends in .00', { 54: '39000.00' }, { amount: 39_000 }],
    ['an amount that ends in a dot', { 54: '1000.' }, { amount: 1_000 }],
    ['an amount of 13 digits', { 54: '9999999999999' }, { amount: 9_999_999_999_999 }],
    ['an amount on a static code', { 54: '5000' }, { kind: 'static', amount: 5_000 }],
    ['a tip', { 54: '1000', 55: '02', 56: '500' }, { amount: 1_000 }],
    ['no word on whether it is static', { '01': null }, { kind: 'static' }],
    ['no NMID', { 51: null }, { nmid: null }],
    ['an NMID and no acquirer', { 26: null }, { nmid: 'ID1020000000001', accounts: [] }],
    ['an NMID of 17 characters', { 51: field('02', 'ID102000000000123') }, { nmid: 'ID102000000000123' }],
    ['an id that only looks like an NMID', { 26: field('02', 'ID1020000000007'), 51: null }, { nmid: null }],
    ['a name of 26 characters', { 59: 'Warung Makan Contoh Sekali' }, { name: 'Warung Makan Contoh Sekali' }],
    ['spaces around the name', { 59: ' Kopi & Roti ' }, { name: 'Kopi & Roti' }],
    ['a name beyond ASCII', { 59: 'Kafé 𠮷' }, { name: 'Kafé 𠮷', city: 'Bandung' }],
    ['a dash for a city', { 60: '-' }, { city: '-' }],
    ['an empty field', { 60: '' }, { city: null }],
    ['a bill number for a reference', { 62: field('01', 'INV-7') }, { reference: 'INV-7' }],
    ['a bill number left to the payer', { 62: field('01', '***') }, { reference: null }],
    ['private additional data', { 62: field('05', 'R1') + field('99', 'x') }, { reference: 'R1' }],
    ['unreadable additional data', { 62: 'free text' }, { reference: null }],
  ])('with %s', (_oddity, changes, expected) => {
    expect(codeWith(changes)).toMatchObject(expected);
  });

  test('with its tags out of order', () => {
    expect(parseQris(seal(fieldsWith({}) + field('54', '7000'))).code.amount).toBe(7_000);
  });

  test('with accounts at two acquirers', () => {
    const { accounts } = codeWith({ 45: field('02', 'B7') });

    expect(accounts.map((account) => account.merchantId)).toEqual(['M42', 'B7']);
  });

  test('with a checksum that starts with 0 and is in lower case', () => {
    const payloads = Array.from({ length: 200 }, (_, index) => payloadWith({ 54: String(index + 1) }));
    const payload = payloads.find((candidate) => /0[A-F]..$/.test(candidate));

    expect(parseQris(payload.slice(0, -4) + payload.slice(-4).toLowerCase()).ok).toBe(true);
  });

  test('with the whitespace that pasting adds', () => {
    expect(parseQris(` ${payloadWith({})}\r\n`).ok).toBe(true);
  });
});

describe('a refusal names its cause', () => {
  test.each([
    ['nothing', '', 'not_qris'],
    ['a link', 'https://example.com/menu', 'not_qris'],
    ['over 512 characters', `000201${'9'.repeat(507)}`, 'too_long'],
    ['a payload that is cut off', payloadWith({}).slice(0, -2), 'malformed'],
    ['a payload with no checksum', payloadWith({}).slice(0, -8), 'malformed'],
    ['a field after the checksum', payloadWith({}) + field('54', '1'), 'malformed'],
    ['two amounts', seal(fieldsWith({ 54: '1000' }) + field('54', '9000')), 'malformed'],
    ['a changed name', payloadWith({}).replace('Contoh', 'Curang'), 'bad_checksum'],
    ['another currency', payloadWith({ 53: '764' }), 'not_rupiah'],
    ["a person's transfer code", payloadWith({ 40: field('02', 'P1'), 62: field('08', 'DMCT') }), 'transfer_code'],
    ['no name', payloadWith({ 59: null }), 'no_merchant'],
    ['no account', payloadWith({ 26: null, 51: null }), 'no_merchant'],
  ])('for %s', (_fault, payload, refusal) => {
    expect(parseQris(payload)).toEqual({ ok: false, refusal });
  });

  test.each(['0', '0.00', '-5', '1000.50', '10.000', '1,000', '1e3', '10000000000000'])(
    'for an amount of %s',
    (amount) => {
      expect(parseQris(payloadWith({ 54: amount }))).toEqual({ ok: false, refusal: 'bad_amount' });
    },
  );
});

test('a code with any one character misread is refused', () => {
  const payload = payloadWith({ '01': '12', 54: '25000' });
  const misreading = fc.property(
    fc.nat(payload.length - 1),
    fc.constantFrom(...'0123456789ABXYZ.'),
    (index, character) => {
      fc.pre(payload[index] !== character);

      expect(parseQris(payload.slice(0, index) + character + payload.slice(index + 1)).ok).toBe(false);
    },
  );

  fc.assert(misreading, { seed: 1, numRuns: 1_000 });
});
