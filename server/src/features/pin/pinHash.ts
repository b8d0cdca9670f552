import { hash, verify } from '@node-rs/argon2';
import { keyFor } from '../../keys';

/** Argon2id, and keyed: there are only a million PINs, so a copy of the database must not be enough to try them. */
export function hashPin(secret: string, pin: string): Promise<string> {
  return hash(pin, { secret: keyFor(secret, 'pins') });
}

export function matchesHash(secret: string, pin: string, pinHash: string): Promise<boolean> {
  return verify(pinHash, pin, { secret: keyFor(secret, 'pins') });
}
