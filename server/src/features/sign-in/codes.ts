import dayjs from 'dayjs';
import { createHmac } from 'node:crypto';
import { keyFor } from '../../keys';
import { Refusal } from '../../Refusal';

const CODE_LIFETIME_MINUTES = 5;

/** Keyed, because anyone who read a plain hash could try all million codes against it. */
export function hashCode(secret: string, phone: string, code: string): Buffer {
  return createHmac('sha256', keyFor(secret, 'sign-in codes')).update(`${phone}:${code}`).digest();
}

export function codeExpiresAt(sentAt: Date): Date {
  return dayjs(sentAt).add(CODE_LIFETIME_MINUTES, 'minutes').toDate();
}

export function lockedOut(until: Date): Refusal {
  return new Refusal('sign_in_locked', { retryAt: until.toISOString() });
}
