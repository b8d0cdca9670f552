import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import type pg from 'pg';
import { statementName } from './prepared';

/** Kysely can take a `pg` pool as it is, but then no statement is prepared, and no silent connection is given up. */
export function poolForKysely(pool: pg.Pool, answerTimeoutMs: number): PostgresPool {
  return { connect: async () => clientForKysely(await pool.connect(), answerTimeoutMs), end: () => pool.end() };
}

function clientForKysely(client: pg.PoolClient, answerTimeoutMs: number): PostgresPoolClient {
  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query<Row>(cursor: PostgresCursor<Row>): never;
  function query(text: unknown, values: readonly unknown[] = []): Promise<unknown> {
    if (typeof text !== 'string') throw new Error('This pool has no cursors');
    const statement = { name: statementName(text), text, values: [...values] };
    // `pg`'s own `query_timeout` would fail the statement, but put its dead connection back in the pool.
    const deadline = setTimeout(() => giveUp(client), answerTimeoutMs);
    // `pg` would make this promise itself, with `query.callback = () => ...`. V8 takes a function that is assigned
    // straight to a property for a long-lived one, and so keeps each result until its next full collection. Passed as an
    // argument, it dies young with its rows. The benchmark of the CSV's memory shows the difference.
    return new Promise((resolve, reject) => {
      client.query(statement, (error, result) => (error ? reject(error) : resolve(result)));
    }).finally(() => clearTimeout(deadline));
  }
  return { query, release: (destroy) => client.release(destroy) };
}

/** To the statement and the pool, this is like any other lost connection. */
function giveUp(client: pg.PoolClient): void {
  client.connection.stream.destroy(new Error("PostgreSQL didn't answer in time"));
}
