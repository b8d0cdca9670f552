import { createPrivateKey, createPublicKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import { providerUrlSchema } from '../providerUrl';

const MIN_KEY_BITS = 2048;

const pathSchema = z.string().startsWith('/');
const idSchema = z.string().regex(/^[!-~]+$/, 'must be text with no spaces');

/** `014=0140397,002=0020307`, for a provider with bank codes of its own. */
const bankCodesSchema = z
  .string()
  .regex(/^\d{3}=\w+(,\d{3}=\w+)*$/, 'must be pairs such as 014=0140397,002=0020307')
  .transform((text) => new Map(text.split(',').map((pair) => [pair.slice(0, 3), pair.slice(4)])));

/** Described in docs/providers.md. */
export const snapSettings = z.object({
  SNAP_ACQUIRER_URL: providerUrlSchema,
  SNAP_ACQUIRER_SIGNED_PREFIX: pathSchema.optional(),
  SNAP_ACQUIRER_PARTNER_ID: idSchema,
  SNAP_ACQUIRER_CHANNEL_ID: idSchema,
  SNAP_ACQUIRER_PRIVATE_KEY: keySchema(createPrivateKey),
  SNAP_ACQUIRER_CLIENT_ID: idSchema.optional(),
  SNAP_ACQUIRER_CLIENT_SECRET: idSchema.optional(),
  SNAP_ACQUIRER_PUBLIC_KEY: keySchema(createPublicKey),
  SNAP_ACQUIRER_MERCHANT_ID: idSchema.optional(),

  SNAP_PAYOUT_URL: providerUrlSchema,
  SNAP_PAYOUT_SIGNED_PREFIX: pathSchema.optional(),
  SNAP_PAYOUT_PARTNER_ID: idSchema,
  SNAP_PAYOUT_CHANNEL_ID: idSchema,
  SNAP_PAYOUT_PRIVATE_KEY: keySchema(createPrivateKey),
  SNAP_PAYOUT_CLIENT_ID: idSchema.optional(),
  SNAP_PAYOUT_CLIENT_SECRET: idSchema.optional(),
  SNAP_PAYOUT_SOURCE_ACCOUNT: z.string().regex(/^\d{1,19}$/, 'must be up to 19 digits'),
  SNAP_PAYOUT_SOURCE_BANK: z
    .string()
    .regex(/^\d{3}$/, "must be a bank's 3-digit code")
    .optional(),
  SNAP_PAYOUT_BANK_CODES: bankCodesSchema.optional(),
  /** Midtrans asks for 10 minutes. */
  SNAP_PAYOUT_QUERY_AFTER_SECONDS: z.coerce.number().int().min(0).default(600),
});
export type SnapSettings = z.infer<typeof snapSettings>;

/** A PEM, whose line breaks may be written as `\n`. It is parsed once, here. */
function keySchema(read: (pem: string) => KeyObject): z.ZodType<KeyObject, string> {
  return z.string().transform((text, context) => {
    const key = readKey(read, text.replaceAll('\\n', '\n'));
    if (key?.asymmetricKeyType === 'rsa' && Number(key.asymmetricKeyDetails?.modulusLength) >= MIN_KEY_BITS) return key;

    context.addIssue({ code: 'custom', message: `must be an RSA key of ${MIN_KEY_BITS} bits or more, in PEM form` });
    return z.NEVER;
  });
}

function readKey(read: (pem: string) => KeyObject, pem: string): KeyObject | null {
  try {
    return read(pem);
  } catch {
    return null;
  }
}
