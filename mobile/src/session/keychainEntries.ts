import { signInSchema, type SignIn } from '@qris/core/api/auth';
import { issuePinVerifierRoute, type PinVerifier } from '@qris/core/api/pin';
import type { z } from 'zod';
import type { Keychain } from '../device/Device';

type Entry<Value> = { key: string; schema: z.ZodType<Value> };

export const sessionEntry: Entry<SignIn> = { key: 'session', schema: signInSchema };
export const pinVerifierEntry: Entry<PinVerifier> = {
  key: 'pinVerifier',
  schema: issuePinVerifierRoute.schema.response[200],
};

export async function readEntry<Value>(keychain: Keychain, { key, schema }: Entry<Value>): Promise<Value | null> {
  try {
    const json = await keychain.read(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    // Android can lose the key to an entry, as after a restore from backup. The user is then asked again.
    return null;
  }
}

export function writeEntry<Value>(keychain: Keychain, { key }: Entry<Value>, value: Value): Promise<void> {
  return keychain.write(key, JSON.stringify(value));
}

export async function removeEntries(keychain: Keychain): Promise<void> {
  await Promise.all([keychain.remove(sessionEntry.key), keychain.remove(pinVerifierEntry.key)]);
}
