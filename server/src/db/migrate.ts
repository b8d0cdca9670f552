import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from './database';
import { migrations } from './migrations';

/**
 * Brings the database up to date, in one commit. Kysely holds an advisory lock meanwhile, so processes may start
 * together. The connection is its own, because waiting for that lock must not time out.
 */
export async function migrate(url: string, known: Record<string, string> = migrations): Promise<void> {
  const pool = new pg.Pool({ connectionString: url, max: 1, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  try {
    const migrator = new Migrator({ db, provider: { getMigrations: async () => toMigrations(known) } });
    const { error } = await migrator.migrateToLatest();
    if (error instanceof Error && error.message.includes('is missing')) {
      throw new Error('A newer release has migrated this database. Run that release.');
    }
    if (error) throw error;
  } finally {
    await db.destroy();
  }
}

function toMigrations(known: Record<string, string>): Record<string, Migration> {
  return Object.fromEntries(Object.entries(known).map(([name, statements]) => [name, toMigration(statements)]));
}

function toMigration(statements: string): Migration {
  return {
    async up(db): Promise<void> {
      await sql.raw(statements).execute(db);
    },
  };
}
