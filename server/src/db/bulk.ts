import { sql, type RawBuilder } from 'kysely';
import type { Commit } from './database';
import { preparedSql } from './prepared';

/** An INSERT or UPDATE that has not been run yet. */
export type Write = RawBuilder<unknown>;

/** Rows as a table to select from. They travel as one parameter, which costs far less than one for each value. */
export function rowsOf(rows: readonly object[]): RawBuilder<unknown> {
  return sql`json_to_recordset(${JSON.stringify(rows)})`;
}

/** Runs writes in one round trip. Each sees the database as it stood before any of them. */
export async function writeTogether(commit: Commit, writes: Write[]): Promise<void> {
  const steps = writes.map((write, index) => sql`${sql.raw(`step_${index}`)} as (${write})`);
  await preparedSql`with ${sql.join(steps)} select`.execute(commit);
}
