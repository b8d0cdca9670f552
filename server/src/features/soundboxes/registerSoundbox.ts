import { normalizeSerial, SERIAL_ALPHABET, SERIAL_LENGTH } from '@qris/core/rules/soundboxSerial';
import { randomInt, randomUUID } from 'node:crypto';
import type { Database } from '../../db/database';
import type { SoundboxCredentials } from '../../ports/SoundboxChannel';
import { hashToken, newToken } from '../../sessions/tokens';

/** The serial goes on the device's label. The secret goes into the device, and is not stored. */
export async function registerSoundbox(db: Database, now: Date): Promise<SoundboxCredentials> {
  const characters = Array.from({ length: SERIAL_LENGTH }, () => SERIAL_ALPHABET[randomInt(SERIAL_ALPHABET.length)]);
  const serial = normalizeSerial(characters.join(''));
  const secret = newToken();
  await db
    .insertInto('soundboxes')
    .values({ id: randomUUID(), serial, secretHash: hashToken(secret), createdAt: now })
    .execute();
  return { serial, secret };
}
