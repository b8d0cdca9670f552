import { z } from 'zod';
import type { StoredValue } from '../offline/storedValues';

/** Where the stream resumes. Null starts it from now. */
export const storedStreamCursor: StoredValue<number | null> = {
  key: 'streamCursor',
  schema: z.int().nullable(),
  initial: null,
};
