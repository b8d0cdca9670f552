import { useContext, type ReactElement } from 'react';
import { VisitContext } from './sendPage';

const PAGE_SIZE = 50;
/** A query's limit. The one row too many shows that another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export type Paged<Row> = { rows: Row[]; nextCursor: string | null };

export function toPage<Row>(found: Row[], cursorOf: (row: Row) => string | number): Paged<Row> {
  const rows = found.slice(0, PAGE_SIZE);
  const last = rows.at(-1);
  return { rows, nextCursor: last && found.length > PAGE_SIZE ? String(cursorOf(last)) : null };
}

/** Links to the present address, with `cursor` in its query. */
export function NextPage({ cursor }: { cursor: string | null }): ReactElement | null {
  const { url } = useContext(VisitContext);
  if (cursor === null) return null;

  const [path, search] = url.split('?');
  const query = new URLSearchParams(search);
  query.set('cursor', cursor);
  return (
    <a className="button" rel="next" href={`${path}?${query}`}>
      Next page
    </a>
  );
}
