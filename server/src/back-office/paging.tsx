import { useContext, type ReactElement } from 'react';
import { VisitContext } from './sendPage';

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
