import { z } from 'zod';

// Control characters, and halves of surrogate pairs. PostgreSQL stores neither a NUL nor such a half.
const UNPRINTABLE = /[\p{Cc}\p{Cs}]+/gu;

/**
 * Text from a provider that we only store and show, such as a message or a name. It is cleaned and not refused,
 * since the result that comes with it must still be recorded.
 */
export const providerWordsSchema = z
  .string()
  .overwrite((text) => text.replace(UNPRINTABLE, ' '))
  .trim();
