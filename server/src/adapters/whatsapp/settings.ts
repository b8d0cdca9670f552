import { z } from 'zod';
import { providerUrlSchema } from '../providerUrl';

export const whatsappSettings = z.object({
  /** The Graph API's address, with its version. */
  WHATSAPP_URL: providerUrlSchema,
  WHATSAPP_PHONE_NUMBER_ID: z.string().regex(/^\d+$/, 'must be digits'),
  WHATSAPP_TOKEN: z.string().regex(/^\S+$/, 'must have no spaces'),
  WHATSAPP_TEMPLATE: z.string().default('sign_in_code'),
  WHATSAPP_LANGUAGE: z.string().default('id'),
  /** A new business account may reach 250 numbers a day. */
  WHATSAPP_DAILY_BUDGET: z.coerce.number('must be a number of messages').int().min(2).max(1_000_000_000).default(250),
});
export type WhatsappSettings = z.infer<typeof whatsappSettings>;
