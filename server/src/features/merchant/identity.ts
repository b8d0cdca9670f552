import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { MerchantRow } from '../../db/tables/people';
import { keyFor } from '../../keys';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

type Identity = { idNumber: string | null; taxId: string | null };

/** The owner's ID and tax numbers in the clear. Keep them out of replies, events and logs. */
export function readIdentity(secret: string, { id, encryptedIdNumber, encryptedTaxId }: MerchantRow): Identity {
  return {
    idNumber: encryptedIdNumber && decryptNumber(secret, id, encryptedIdNumber),
    taxId: encryptedTaxId && decryptNumber(secret, id, encryptedTaxId),
  };
}

/** Gives the nonce, the ciphertext and the tag. The tag covers the merchant's id, so no other row can use the bytes. */
export function encryptNumber(secret: string, merchantId: string, digits: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyFor(secret, 'identity numbers'), nonce).setAAD(Buffer.from(merchantId));
  return Buffer.concat([nonce, cipher.update(digits), cipher.final(), cipher.getAuthTag()]);
}

function decryptNumber(secret: string, merchantId: string, stored: Buffer): string {
  const decipher = createDecipheriv(CIPHER, keyFor(secret, 'identity numbers'), stored.subarray(0, NONCE_BYTES))
    .setAAD(Buffer.from(merchantId))
    .setAuthTag(stored.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(stored.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]).toString();
}
