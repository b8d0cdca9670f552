import type { FastifyBaseLogger } from 'fastify';
import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import { poolForKysely } from './poolForKysely';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

/** A database transaction. It is named for how it ends, since "transaction" here means a merchant's. */
export type Commit = Transaction<Tables>;

const POOL_SIZE = 10;
/** Finds a connection that died in silence, unless a statement was sent into it first. */
const KEEP_ALIVE_MS = 10_000;
/** Finds the rest. TCP alone would send such a statement again and again for a quarter of an hour. */
const ANSWER_TIMEOUT_MS = 30_000;
export const CONNECT_TIMEOUT_MS = 10_000;
/** Locks are held for milliseconds. A longer wait is a fault, and must not stall everything behind it. */
const LOCK_TIMEOUT_MS = 5_000;
/** Frees the locks of a process that froze or lost its network in the middle of a commit. */
const IDLE_COMMIT_TIMEOUT_MS = 30_000;

export function openDatabase(url: string, log: FastifyBaseLogger, answerTimeoutMs = ANSWER_TIMEOUT_MS): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, parseExactInteger);
  types.setTypeParser(pg.types.builtins.NUMERIC, parseExactInteger); // What sum() of a bigint gives.
  types.setTypeParser(pg.types.builtins.DATE, (day: string) => day);

  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: POOL_SIZE,
    // Idle connections stay open. On a new one, the first payment takes several times as long.
    idleTimeoutMillis: 0,
    allowExitOnIdle: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    onConnect: (client) => setTimeouts(client, answerTimeoutMs),
  });
  // A lost connection emits an error, which would end the process if nothing listened. The pool replaces it.
  pool.on('connect', (client) => client.on('error', (error) => log.warn(error, 'Lost a database connection')));
  pool.on('error', () => log.debug('Dropped an idle database connection'));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: poolForKysely(pool, answerTimeoutMs) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** `pg` can ask for these as it connects, but PgBouncer then refuses the connection. */
async function setTimeouts(client: pg.ClientBase, answerTimeoutMs: number): Promise<void> {
  const statement = {
    text: `
      set lock_timeout = ${LOCK_TIMEOUT_MS};
      set idle_in_transaction_session_timeout = ${IDLE_COMMIT_TIMEOUT_MS};
      set statement_timeout = ${answerTimeoutMs}`,
    query_timeout: CONNECT_TIMEOUT_MS,
  };
  await client.query(statement);
}

function parseExactInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) throw new Error(`${text} is not an integer that JavaScript holds exactly`);
  return value;
}
