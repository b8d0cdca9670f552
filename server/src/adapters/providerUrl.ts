import { z } from 'zod';

/** Calls to a provider carry credentials. */
export const providerUrlSchema = z
  .url()
  .regex(/^(https:|http:\/\/(127\.0\.0\.1|localhost)[:/])/, 'must be https, unless it is on this computer');
