import type { z } from 'zod';

/** Null unless the text is JSON that fits the schema. */
export function readMessage<Message>(schema: z.ZodType<Message>, text: string): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
