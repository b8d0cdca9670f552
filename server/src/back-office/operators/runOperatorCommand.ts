import { randomBytes } from 'node:crypto';
import type { TOTP } from 'otpauth';
import qrcode from 'qrcode';
import { z } from 'zod';
import { Refusal } from '../../Refusal';
import { operatorEmailSchema } from './credentials';
import { createOperator, disableOperator, resetOperator, type OperatorServices } from './manageOperators';

const USAGE = 'Usage: npm run operator -- create|reset|disable <email>';
const PASSWORD_BYTES = 18;

const argumentsSchema = z.tuple([z.enum(['create', 'reset', 'disable']), operatorEmailSchema]);

/** Returns what to print. The password is made here, so it is never weak and never in a shell's history. */
export async function runOperatorCommand(services: OperatorServices, words: string[]): Promise<string> {
  const parsed = argumentsSchema.safeParse(words);
  if (!parsed.success) throw new Refusal('invalid_request', { message: USAGE });
  const [command, email] = parsed.data;

  if (command === 'disable') {
    await disableOperator(services, email);
    return `${email} is signed out, and can no longer sign in.`;
  }

  const password = randomBytes(PASSWORD_BYTES).toString('base64url');
  const giveCredentials = command === 'create' ? createOperator : resetOperator;
  return describeCredentials(email, password, await giveCredentials(services, email, password));
}

async function describeCredentials(email: string, password: string, authenticator: TOTP): Promise<string> {
  return [
    await qrcode.toString(authenticator.toString(), { type: 'terminal', small: true }),
    'Scan this code with an authenticator app, or type its key. None of this is shown again.',
    `Email     ${email}`,
    `Password  ${password}`,
    `Key       ${authenticator.secret.base32}`,
  ].join('\n');
}
