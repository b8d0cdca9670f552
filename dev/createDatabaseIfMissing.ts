import pg from 'pg';
import { administer, databaseName } from './postgres';
import { SetupProblem } from './SetupProblem';

const ADVICE = `Start PostgreSQL, or name a server and a user who may create databases:
  DATABASE_URL=postgres://user:password@localhost:5432/qris_dev npm run dev`;

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    const name = databaseName(url);
    const { rowCount } = await administer(url, 'select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await administer(url, `create database ${pg.escapeIdentifier(name)}`);
  } catch (error) {
    throw new SetupProblem(`PostgreSQL can't be used: ${reasonFor(error)}\n${ADVICE}`, { cause: error });
  }
}

function reasonFor(error: unknown): string {
  // When `localhost` has two addresses and both refuse, Node's error has no message of its own.
  if (error instanceof AggregateError) return error.errors.map(reasonFor).join(', ');
  return error instanceof Error ? error.message : String(error);
}
