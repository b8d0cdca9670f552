import fc from 'fast-check';

const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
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
const ODD_TIMES = [
  '0000-01-01',
  '2025-02-30',
  '2099-12-31',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '1969-12-31T23:59:59+07:00',
  '9999-12-31T23:59:59-23:59',
];
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31, 9_999_999_999_999, 10 ** 13, Number.MAX_SAFE_INTEGER, 1e300];
const ODD_SHAPES = [undefined, null, true, [], {}, [[]], ['a', 'b'], [null], '00000000-0000-0000-0000-000000000000'];

export const ODD_VALUES = [...ODD_TEXTS, ...ODD_TIMES, ...ODD_NUMBERS, ...ODD_SHAPES];

/** Mostly of the example's own kind, since only those get past validation to the code behind it. */
export function badValuesFor(example: unknown, count: number, seed: number): unknown[] {
  const values = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...oddOnesLike(example)) },
    { weight: 1, arbitrary: fc.constantFrom(...ODD_VALUES) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
  );
  return [...new Set(fc.sample(values, { seed, numRuns: count }))];
}

function oddOnesLike(example: unknown): unknown[] {
  if (typeof example === 'number') return ODD_NUMBERS;
  if (typeof example !== 'string') return ODD_VALUES;
  return /^\d{4}-\d\d-\d\d/.test(example) ? ODD_TIMES : ODD_TEXTS;
}

/** The path to each value inside an object, at any depth. */
export function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [[key], ...pathsIn(inner).map((path) => [key, ...path])]);
}

export function valueAt(value, path: string[]) {
  return path.reduce((inner, key) => inner[key], value);
}

export function withValueAt(value, path: string[], replacement: unknown) {
  const copy = structuredClone(value);
  valueAt(copy, path.slice(0, -1))[path.at(-1)] = replacement;
  return copy;
}
