import { withoutSeparators } from '@qris/core/rules/identity';

type Token = { digits: string; details: string };

/** Reads a biller's `token/name/tariff/power/kWh`, and groups the 20 digits in fours, as a meter's keypad takes them. */
export function readToken(serialOrToken: string): Token | null {
  const [first = '', ...details] = serialOrToken.split('/');
  const digits = withoutSeparators(first);
  if (!/^\d{20}$/.test(digits)) return null;
  return { digits: digits.replace(/\d{4}(?=\d)/g, '$& '), details: details.join(' / ') };
}
