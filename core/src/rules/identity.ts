/** Province, regency and district, then the birth date as DDMMYY, then a serial. */
const ID_NUMBER = /^(?:1[1-9]|21|3[1-6]|5[1-3]|6[1-5]|7[1-6]|8[12]|9[1-6])\d{4}(\d{2})(\d{2})\d{6}$/;
const ADDED_TO_DAY_FOR_WOMEN = 40;
const MOST_DAYS_IN_MONTH = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const OLD_TAX_ID_LENGTH = 15;
/** A 0, nine digits that pass the Luhn check, then the tax office and the branch. */
const BUSINESS_TAX_ID = /^0(\d{9})\d{6}$/;

const DIGITS_SHOWN = 4;

/** Drops the spaces, dots, dashes and invisible direction marks that come with a pasted number. */
export function withoutSeparators(text: string): string {
  return text.replace(/[\s.\-\u2010-\u2015\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');
}

/** Whether 16 digits can be a NIK, the number on an identity card. It has no check digit. */
export function isIdNumber(digits: string): boolean {
  const match = ID_NUMBER.exec(digits);
  if (match === null) return false;

  const writtenDay = Number(match[1]);
  const day = writtenDay > ADDED_TO_DAY_FOR_WOMEN ? writtenDay - ADDED_TO_DAY_FOR_WOMEN : writtenDay;
  const lastDay = MOST_DAYS_IN_MONTH[Number(match[2]) - 1];
  return lastDay !== undefined && day >= 1 && day <= lastDay;
}

/** An NPWP in its present form: the old one of 15 digits gains a leading 0. */
export function normalizeTaxId(text: string): string {
  const digits = withoutSeparators(text);
  return digits.length === OLD_TAX_ID_LENGTH ? `0${digits}` : digits;
}

/** Whether 16 digits can be an NPWP. A citizen's is their NIK. */
export function isTaxId(digits: string): boolean {
  const checked = BUSINESS_TAX_ID.exec(digits)?.[1];
  return checked === undefined ? isIdNumber(digits) : passesLuhn(checked);
}

/** `••••••••••••0001`. */
export function maskNumber(digits: string): string {
  return digits.slice(-DIGITS_SHOWN).padStart(digits.length, '•');
}

function passesLuhn(digits: string): boolean {
  let sum = 0;
  for (const [placeFromRight, digit] of [...digits].reverse().entries()) {
    const weighted = placeFromRight % 2 === 0 ? Number(digit) : Number(digit) * 2;
    sum += weighted > 9 ? weighted - 9 : weighted;
  }
  return sum % 10 === 0;
}
