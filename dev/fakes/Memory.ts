import type { z } from 'zod';

/** Plain JSON values by key. A value that changes must be `set` again to be remembered. */
export interface Collection<Value> {
  get(key: string): Value | undefined;
  set(key: string, value: Value): void;
  values(): Iterable<Value>;
}

/** Where a fake keeps what it must remember. The development server hands in one that survives a restart. */
export interface Memory {
  collection<Value>(name: string, schema: z.ZodType<Value>): Collection<Value>;
}

export const temporaryMemory: Memory = {
  collection: <Value>() => new Map<string, Value>(),
};
