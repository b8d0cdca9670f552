import { endOfJakartaDay, startOfJakartaDay } from '@qris/core/rules/jakartaTime';
import { sql, type RawBuilder } from 'kysely';
import { readTimeCursor, writeTimeCursor } from './timeCursor';

/** A row's place in a table that is ordered by time. Its column must hold whole milliseconds, as a Date does. */
type Position = { createdAt: Date; sequence: number };
export type Span = { after?: Position; before?: Position };

export function toCursor({ createdAt, sequence }: Position): string {
  return writeTimeCursor(createdAt, sequence);
}

export function fromCursor(cursor: string): Position {
  const { time, key } = readTimeCursor(cursor);
  return { createdAt: time, sequence: Number(key) };
}

/** The rows of some Jakarta days. Sequences begin at 1, so 0 comes before every row of its millisecond. */
export function spanOfDays({ from, to }: { from?: string; to?: string }): Span {
  return {
    after: from ? { createdAt: startOfJakartaDay(from), sequence: 0 } : undefined,
    before: to ? { createdAt: endOfJakartaDay(to), sequence: 0 } : undefined,
  };
}

export function isWithin({ after, before }: Span): RawBuilder<boolean> {
  const conditions = [sql`true`];
  if (after) conditions.push(sql`(created_at, sequence) > (${after.createdAt}, ${after.sequence})`);
  if (before) conditions.push(sql`(created_at, sequence) < (${before.createdAt}, ${before.sequence})`);
  return sql`${sql.join(conditions, sql` and `)}`;
}
