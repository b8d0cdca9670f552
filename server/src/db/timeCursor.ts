import { z } from 'zod';

/** A place in a list that is ordered by a time, and then by a key. */
export type TimeCursor = { time: Date; key: string };

export function writeTimeCursor(time: Date, key: string | number): string {
  return `${time.getTime()}_${key}`;
}

export function readTimeCursor(text: string): TimeCursor {
  const [milliseconds, key = ''] = text.split('_');
  return { time: new Date(Number(milliseconds)), key };
}

export function keyedCursorSchema(keySchema: z.ZodType<string, string>): z.ZodType<TimeCursor | undefined> {
  return z
    .string()
    .regex(/^\d{1,14}_[^_]+$/)
    .transform(readTimeCursor)
    .pipe(z.object({ time: z.date(), key: keySchema }))
    .optional();
}
