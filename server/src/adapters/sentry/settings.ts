import { z } from 'zod';

export const sentrySettings = z.object({
  /** Without it, failures are only logged. */
  SENTRY_DSN: z
    .string()
    .regex(/^https?:\/\/\w+@\S+\/\d+$/, 'must be like https://key@host/1')
    .optional(),
  SENTRY_ENVIRONMENT: z.string().default('production'),
});
export type SentrySettings = z.infer<typeof sentrySettings>;
