import fc from 'fast-check';
import { chooseFrom, chooseNumber } from '../../dev/demo/chance';

// The first of each kind is the one that PostgreSQL is likeliest to fail on, if a schema lets it by.
const ODD_TEXTS = [
  'a\0b',
  '',
  ' ',
  '\ud800',
  '😀'.repeat(30),
  "O'Neil \\ % _",
  '<b>',
  'a\r\nb',
  'x'.repeat(300),
  'x'.repeat(20_000),
  'constructor',
  '٣',
  '-1',
  '1e9',
  '0,5',
  '2147483648',
  '9'.repeat(15),
  '9'.repeat(30),
  `${'9'.repeat(14)}_1`,
  `-${'9'.repeat(14)}_1`,
];
const ODD_DAYS = ['0000-01-01', '2000-01-01', '2025-02-30', '2099-12-31', '9999-12-31'];
const ODD_TIMES = [
  '0000-01-01T00:00:00Z',
  '1969-12-31T23:59:59+07:00',
  '2099-12-31T23:59:59Z',
  '9999-12-31T23:59:59-23:59',
];
const NEGATIVE_AND_FRACTION = [-1, 0.5];
const ODD_NUMBERS = [2 ** 31, 0, ...NEGATIVE_AND_FRACTION, 9_999_999_999_999, 10 ** 13, Number.MAX_SAFE_INTEGER, 1e300];
const ODD_SHAPES = [undefined, null, true, [], {}, [[]], ['a', 'b'], [null], '00000000-0000-0000-0000-000000000000'];

const ODD_VALUES = [...ODD_TEXTS, ...ODD_DAYS, ...ODD_TIMES, ...ODD_NUMBERS, ...ODD_SHAPES];
const ANY_JSON = fc.jsonValue({ maxDepth: 2 });
const GENERATED_VALUES = 5;

/** Bytes to send in place of a whole body: empty, cut off, not UTF-8, poisoned, too deep and too large. */
export const DAMAGED_BODIES = [
  '',
  '{"id":',
  [0xff, 0x25, 0],
  '{"__proto__":{"id":1}}',
  '['.repeat(50_000) + ']'.repeat(50_000),
  'x'.repeat(300_000),
].map((content) => Buffer.from(content));

/** `BAD_VALUES=all` tries every value in every place, which takes minutes. */
const TRIES_ALL = process.env.BAD_VALUES === 'all';
/**
 * Otherwise each place gets the likeliest value of its kind and one of a wrong kind, and each number a negative and a
 * fraction. Only some places get another.
 */
const ANOTHER_VALUE_ONE_PLACE_IN = 3;

/** Ways to `spoil` an object like `good`, each with one bad value in one place. The same `seed` gives the same values. */
export function spoilingsOf(good: object, seed: string) {
  return pathsIn(good).flatMap((path) => {
    const example = valueAt(good, path);
    return changesFor(example, `${seed} ${path}`).map((change) => ({
      path,
      example,
      value: change(example),
      label: labelOf(path, change(example)),
      spoil: (whole) => withValueAt(whole, path, change(valueAt(whole, path))),
    }));
  });
}

export function spoiling(path: string[], value: unknown) {
  return { path, label: labelOf(path, value), spoil: (whole) => withValueAt(whole, path, value) };
}

/** All of the values in a full run, and otherwise the one that the seed chooses. */
export function someOf(values: unknown[], seed: string) {
  return TRIES_ALL ? values : [chooseFrom(seed, values)];
}

/** Each takes the good value and gives a bad one. Mostly they keep its kind, since only those get past validation. */
function changesFor(example: unknown, seed: string) {
  const into = (value: unknown) => () => value;
  const certain = certainValuesFor(example, seed);
  const others = ODD_VALUES.filter((value) => !certain.includes(value));
  const isOwnKind = (value: unknown) => oddOnesLike(example).includes(value);

  const ownKind = [...others.filter(isOwnKind).map(into), ...nearMissesFor(example)];
  const generated = Array.from({ length: GENERATED_VALUES }, (_, index) => () => generateJson(`${seed} ${index}`));
  const otherKinds = [...others.filter((value) => !isOwnKind(value)).map(into), ...generated];

  const getsMore = TRIES_ALL || chooseNumber(`more for ${seed}`, ANOTHER_VALUE_ONE_PLACE_IN) === 0;
  const chosen = getsMore ? someOf([...ownKind, ...someOf(otherKinds, seed)], seed) : [];
  return [...certain.map(into), ...chosen];
}

/** What every run tries in a place. */
function certainValuesFor(example: unknown, seed: string) {
  const likeliest = oddOnesLike(example).slice(0, 1);
  const wrongKinds = ODD_VALUES.filter((value) => value !== undefined && typeof value !== typeof example);
  const impossible = typeof example === 'number' ? NEGATIVE_AND_FRACTION : [];
  return [...likeliest, chooseFrom(`wrong kind for ${seed}`, wrongKinds), ...impossible];
}

function generateJson(seed: string) {
  return fc.sample(ANY_JSON, { seed: chooseNumber(seed, 2 ** 31), numRuns: 1 })[0];
}

function oddOnesLike(example: unknown): unknown[] {
  if (typeof example === 'number') return ODD_NUMBERS;
  if (typeof example !== 'string') return [];
  if (/^\d{4}-\d\d-\d\d$/.test(example)) return ODD_DAYS;
  return /^\d{4}-\d\d-\d\dT/.test(example) ? ODD_TIMES : ODD_TEXTS;
}

/** These often keep a format's shape, and so are an unknown id, a wrong PIN or a cursor far out of range. */
function nearMissesFor(example: unknown) {
  if (typeof example === 'number') return [(number) => number - 1, (number) => number + 1, (number) => number + 0.5];
  if (Array.isArray(example)) return [(list) => [...list, ...list]];
  if (typeof example !== 'string') return [];
  return [
    (text) => text.replace(/\d(?=\D*$)/, (lastDigit) => String(9 - Number(lastDigit))),
    (text) => text.replace(/\d/g, '9'),
    (text) => text.slice(0, -1),
    (text) => text.toUpperCase(),
    (text) => ` ${text}\n`,
    (text) => `${text}\0`,
  ];
}

function labelOf(path: string[], value: unknown) {
  const shown = Buffer.isBuffer(value) ? `the bytes ${value}` : String(JSON.stringify(value));
  return `${path.join('.')} = ${shown.slice(0, 40)}`;
}

/** The path to each value inside an object, at any depth. */
function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [[key], ...pathsIn(inner).map((path) => [key, ...path])]);
}

function valueAt(value, path: string[]) {
  return path.reduce((inner, key) => inner[key], value);
}

function withValueAt(value, [key, ...rest]: string[], replacement: unknown) {
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = rest.length === 0 ? replacement : withValueAt(value[key], rest, replacement);
  return copy;
}
