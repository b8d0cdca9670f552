import { hash, verify } from '@node-rs/argon2';
import { createHmac } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import { z } from 'zod';
import type { OperatorRow } from '../../db/tables/operators';
import { keyFor } from '../../keys';

/** The 160 bits that RFC 4226 recommends. */
const AUTHENTICATOR_KEY_BYTES = 20;

export const operatorEmailSchema = z.string().trim().toLowerCase().pipe(z.email('Enter an email address').max(254));

export function hashPassword(secret: string, password: string): Promise<string> {
  return hash(password, { secret: keyFor(secret, 'operator passwords') });
}

export function verifyPassword(secret: string, passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password, { secret: keyFor(secret, 'operator passwords') });
}

/** What the operator's authenticator app computes. Its key is derived, so the database alone doesn't give it away. */
export function authenticatorFor(secret: string, operator: Pick<OperatorRow, 'email' | 'authenticatorSalt'>): TOTP {
  const digest = createHmac('sha256', keyFor(secret, 'operator codes')).update(operator.authenticatorSalt).digest();
  const key = Secret.fromHex(digest.toString('hex', 0, AUTHENTICATOR_KEY_BYTES));
  return new TOTP({ issuer: 'QRIS Merchant', label: operator.email, secret: key });
}

/** The 30-second step that a code belongs to, or null. One step either way allows for a phone's clock and for typing. */
export function stepOfCode(authenticator: TOTP, code: string, now: Date): number | null {
  const timestamp = now.getTime();
  const drift = authenticator.validate({ token: code, timestamp, window: 1 });
  return drift === null ? null : authenticator.counter({ timestamp }) + drift;
}
