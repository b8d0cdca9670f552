const PAGE_SIZE = 50;
/** A query's limit. The one row too many shows that another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export type Paged<Row> = { rows: Row[]; nextCursor: string | null };

export function toPage<Row>(found: Row[], cursorOf: (row: Row) => string | number): Paged<Row> {
  const rows = found.slice(0, PAGE_SIZE);
  const last = rows.at(-1);
  return { rows, nextCursor: last && found.length > PAGE_SIZE ? String(cursorOf(last)) : null };
}
