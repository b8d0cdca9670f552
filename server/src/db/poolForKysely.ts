import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import type pg from 'pg';
import { statementName } from './prepared';

/** Kysely can take a `pg` pool as it is, but then no statement is ever prepared. */
export function poolForKysely(pool: pg.Pool): PostgresPool {
  return { connect: async () => clientForKysely(await pool.connect()), end: () => pool.end() };
}

function clientForKysely(client: pg.PoolClient): PostgresPoolClient {
  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query<Row>(cursor: PostgresCursor<Row>): never;
  function query(text: unknown, values: readonly unknown[] = []): Promise<unknown> {
    if (typeof text !== 'string') throw new Error('This pool has no cursors');
    const statement = { name: statementName(text), text, values: [...values] };
    // V8 puts the callback behind `pg`'s own promise in its long-lived heap, where it keeps each result until the next
    // full collection. With a callback of ours, rows are freed as soon as they have been used.
    return new Promise((resolve, reject) => {
      client.query(statement, (error, result) => (error ? reject(error) : resolve(result)));
    });
  }
  return { query, release: (destroy) => client.release(destroy) };
}
