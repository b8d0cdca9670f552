import { hkdfSync } from 'node:crypto';

type KeyPurpose =
  | 'sign-in codes'
  | 'pins'
  | 'identity numbers'
  | 'operator passwords'
  | 'operator codes'
  | 'cookies'
  | 'back-office forms';

/** A key of its own for each purpose, so that what one of them reveals is no use against another. */
export function keyFor(secret: string, purpose: KeyPurpose): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
}
