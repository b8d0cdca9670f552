import { z } from 'zod';

/** A place in a list that is ordered by a time, and then by a key. */
export type TimeCursor = { time: Date; key: string };

export function writeTimeCursor(time: Date, key: string | number): string {
  return `${time.getTime()}_${key}`;
}

export function timeCursorSchema(keySchema: z.ZodType<string, string>): z.ZodType<TimeCursor | undefined> {
  return z
    .string()
    .transform((text) => text.split('_'))
    .pipe(z.tuple([z.string().regex(/^\d{1,14}$/), keySchema]))
    .transform(([milliseconds, key]) => ({ time: new Date(Number(milliseconds)), key }))
    .optional();
}
