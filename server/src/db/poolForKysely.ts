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
    // `pg` would make this promise itself, with `query.callback = () => ...`. V8 takes a function that is assigned
    // straight to a property for a long-lived one, and so keeps each result until its next full collection. Passed as an
    // argument, it dies young with its rows. The benchmark of the CSV's memory shows the difference.
    return new Promise((resolve, reject) => {
      client.query(statement, (error, result) => (error ? reject(error) : resolve(result)));
    });
  }
  return { query, release: (destroy) => client.release(destroy) };
}
