import { z } from 'zod';

const origin = z
  .url({ protocol: /^https$/, abort: true, error: 'must be an https address' })
  .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'must have no path')
  .transform((url) => new URL(url).origin);

/** The settings that belong to no provider. */
export const serverSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be like postgres://user:password@host/database'),
  SECRET: z.string().min(32, 'must be 32 characters or more'),
  PUBLIC_URL: origin,
  // It has no default. Too few proxies puts every caller under one rate limit, and too many lets a caller pick an address.
  PROXY_COUNT: z.string().regex(/^\d$/, 'must be a number from 0 to 9').transform(Number),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  METRICS_TOKEN: z.string().min(16, 'must be 16 characters or more').optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});
