import { z } from 'zod';
import type { Database } from '../device/Device';

const versionRowsSchema = z.tuple([z.object({ user_version: z.int() })]);

/** Runs the migrations that the database hasn't had. Each commits with its version number, or not at all. */
export async function migrate(database: Database, migrations: string[][]): Promise<void> {
  const [{ user_version: version }] = versionRowsSchema.parse(await database.query('PRAGMA user_version'));

  for (const [index, statements] of migrations.entries()) {
    if (index >= version) {
      await runTogether(database, [...statements, `PRAGMA user_version = ${index + 1}`]);
    }
  }
}

async function runTogether(database: Database, statements: string[]): Promise<void> {
  await database.query('BEGIN');
  try {
    for (const statement of statements) {
      await database.query(statement);
    }
    await database.query('COMMIT');
  } catch (error) {
    await database.query('ROLLBACK');
    throw error;
  }
}
