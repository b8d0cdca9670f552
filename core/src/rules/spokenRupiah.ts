const DIGITS = ['nol', 'satu', 'dua', 'tiga', 'empat', 'lima', 'enam', 'tujuh', 'delapan', 'sembilan'];

/** `one` is how exactly one of the unit is said. */
const UNITS = [
  { size: 1_000_000_000_000, name: 'triliun', one: 'satu triliun' },
  { size: 1_000_000_000, name: 'miliar', one: 'satu miliar' },
  { size: 1_000_000, name: 'juta', one: 'satu juta' },
  { size: 1_000, name: 'ribu', one: 'seribu' },
  { size: 100, name: 'ratus', one: 'seratus' },
  { size: 10, name: 'puluh', one: 'sepuluh' },
];

/** 21,000 is `dua puluh satu ribu rupiah`. */
export function spokenRupiah(amount: number): string {
  return `${spokenNumber(amount)} rupiah`;
}

function spokenNumber(number: number): string {
  if (number === 11) return 'sebelas';
  if (number > 11 && number < 20) return `${spokenNumber(number - 10)} belas`;

  const unit = UNITS.find(({ size }) => number >= size);
  if (unit === undefined) return String(DIGITS[number]);

  const count = Math.floor(number / unit.size);
  const rest = number % unit.size;
  const units = count === 1 ? unit.one : `${spokenNumber(count)} ${unit.name}`;
  return rest === 0 ? units : `${units} ${spokenNumber(rest)}`;
}
