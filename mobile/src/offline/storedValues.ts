import { z } from 'zod';
import type { Database } from '../device/Device';

/** A small value that outlives a restart. It reads as `initial` until it is first written. */
export type StoredValue<Value> = { key: string; schema: z.ZodType<Value>; initial: Value };

const rowsSchema = z.array(z.object({ json: z.string() }));

export async function readValue<Value>(database: Database, stored: StoredValue<Value>): Promise<Value> {
  const [row] = rowsSchema.parse(await database.query('SELECT json FROM stored_values WHERE key = ?', [stored.key]));
  return row === undefined ? stored.initial : stored.schema.parse(JSON.parse(row.json));
}

export async function writeValue<Value>(database: Database, stored: StoredValue<Value>, value: Value): Promise<void> {
  await database.query('REPLACE INTO stored_values (key, json) VALUES (?, ?)', [stored.key, JSON.stringify(value)]);
}
