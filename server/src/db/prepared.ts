import { sql, type RawBuilder } from 'kysely';
import { hash } from 'node:crypto';

/** Kysely hands the driver only a statement's text and values, so the wish to be prepared travels in the text. */
const MARK = '/* prepared */';

/**
 * Like `sql`, but each connection parses the statement once, and PostgreSQL may keep its plan. It is for statements
 * that every payment runs. The text must not grow with the values, since a connection keeps each text for good.
 */
export function preparedSql<Row>(text: TemplateStringsArray, ...values: unknown[]): RawBuilder<Row> {
  return sql<Row>`${sql.raw(MARK)} ${sql(text, ...values)}`;
}

/** `pg` prepares a statement that has a name. Only those that `preparedSql` made have one. */
export function statementName(text: string): string | undefined {
  return text.startsWith(MARK) ? hash('sha1', text) : undefined;
}
