import { withoutSeparators } from './identity';

/** An optional country code and trunk 0, then 8, a digit other than 0 or 4, and 7 to 10 more. */
const MOBILE_NUMBER = /^(?:\+62|0062|62)?0?(8[1-35-9]\d{7,10})$/;

/** Gives `+628…` for an Indonesian mobile number however it is written, and null for anything else. */
export function normalizePhone(text: string): string | null {
  const nationalNumber = MOBILE_NUMBER.exec(withoutSeparators(text).replace(/[()]/g, ''))?.[1];
  return nationalNumber === undefined ? null : `+62${nationalNumber}`;
}

/** Shows `+6281234567890` as Indonesians write it: `0812-3456-7890`. */
export function formatPhone(phone: string): string {
  const local = phone.replace(/^\+62/, '0');
  return [local.slice(0, 4), local.slice(4, 8), local.slice(8)].join('-');
}
