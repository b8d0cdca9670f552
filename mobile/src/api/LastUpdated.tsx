import type { ReactElement } from 'react';
import { Banner } from '../ui/Banner';
import { useLastUpdated, type QueryAge } from './useLastUpdated';

export function LastUpdated({ query }: { query: QueryAge }): ReactElement | null {
  const message = useLastUpdated(query);
  return message === null ? null : <Banner tone="waiting" message={message} />;
}
