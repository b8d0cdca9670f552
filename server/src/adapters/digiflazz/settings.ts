import { z } from 'zod';
import { providerUrlSchema } from '../providerUrl';

/** Described in docs/providers.md. */
export const digiflazzSettings = z.object({
  DIGIFLAZZ_URL: providerUrlSchema,
  DIGIFLAZZ_USERNAME: z.string().regex(/^\S+$/, 'must have no spaces'),
  DIGIFLAZZ_API_KEY: z.string().regex(/^\S+$/, 'must have no spaces'),
  DIGIFLAZZ_WEBHOOK_SECRET: z.string().min(16, 'must have 16 characters or more'),
  DIGIFLAZZ_TESTING: z.stringbool().default(false),
});
export type DigiflazzSettings = z.infer<typeof digiflazzSettings>;
