import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../server/src/db/database';
import type { Collection, Memory } from './fakes/Memory';

type Entry = { collection: string; key: string; value: unknown };

/**
 * Keeps what the fakes remember in a schema of its own in the development database, so that it survives a restart
 * and is dropped together with the server's data. The fakes read from a copy in the process, and writes follow behind.
 */
export class SavedMemory implements Memory {
  private readonly db: Database;
  private readonly loaded: Entry[];
  private readonly unsaved = new Map<string, Entry>();
  private saving = Promise.resolve();

  static async open(db: Database): Promise<SavedMemory> {
    await sql`
      create schema if not exists fakes;
      create table if not exists fakes.memory (collection text, key text, value jsonb, primary key (collection, key));
    `.execute(db);
    const { rows } = await sql<Entry>`select collection, key, value from fakes.memory`.execute(db);
    return new SavedMemory(db, rows);
  }

  private constructor(db: Database, loaded: Entry[]) {
    this.db = db;
    this.loaded = loaded;
  }

  collection<Value>(name: string, schema: z.ZodType<Value>): Collection<Value> {
    const entries = this.loaded.filter((entry) => entry.collection === name);
    const values = new Map(entries.map((entry) => [entry.key, schema.parse(entry.value)]));
    return {
      get: (key) => values.get(key),
      values: () => values.values(),
      set: (key, value) => {
        values.set(key, value);
        this.unsaved.set(`${name}/${key}`, { collection: name, key, value });
        void this.save();
      },
    };
  }

  /** Writes whatever has changed. Writes take turns, so that an older value never lands on a newer one. */
  save(): Promise<void> {
    this.saving = this.saving
      .then(() => this.writeUnsaved())
      .catch((error: unknown) => {
        console.error("The fakes' memory couldn't be saved, and is tried again with its next change.", error);
      });
    return this.saving;
  }

  private async writeUnsaved(): Promise<void> {
    const batch = new Map(this.unsaved);
    if (batch.size === 0) return;

    await sql`
      insert into fakes.memory
      select * from jsonb_populate_recordset(null::fakes.memory, ${JSON.stringify([...batch.values()])})
      on conflict (collection, key) do update set value = excluded.value
    `.execute(this.db);

    for (const [id, entry] of batch) {
      const changedMeanwhile = this.unsaved.get(id) !== entry;
      if (!changedMeanwhile) this.unsaved.delete(id);
    }
  }
}
