import { withoutSeparators } from './identity';

/** Crockford's base 32, which leaves out the letters that look like digits. Twelve of them hold 60 random bits. */
export const SERIAL_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SERIAL_LENGTH = 12;

const SERIAL = new RegExp(`^[${SERIAL_ALPHABET}]{${SERIAL_LENGTH}}$`);

/** As on the label, `7K2M-9XQD-4HTB`, however it was typed. */
export function normalizeSerial(typed: string): string {
  const characters = withoutSeparators(typed).toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');
  return characters.replace(/.{4}(?=.)/g, '$&-');
}

export function isSerial(serial: string): boolean {
  return SERIAL.test(withoutSeparators(serial));
}
