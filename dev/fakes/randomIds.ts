import { randomInt } from 'node:crypto';

export function randomDigits(count: number): string {
  return Array.from({ length: count }, () => randomInt(10)).join('');
}

/** `ID` and 13 digits: an entity type, a century, a year, a sequence and a check digit. */
export function randomNmid(): string {
  const digits = `10${randomDigits(10)}`;
  return `ID${digits}${luhnCheckDigit(digits)}`;
}

function luhnCheckDigit(digits: string): number {
  let sum = 0;
  for (const [position, digit] of Array.from(digits, Number).reverse().entries()) {
    const weighted = position % 2 === 0 ? digit * 2 : digit;
    sum += weighted > 9 ? weighted - 9 : weighted;
  }
  return (10 - (sum % 10)) % 10;
}
