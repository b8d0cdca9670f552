import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from './ApiContext';
import { useIsOffline } from './useIsOffline';
import { useTimeText } from './useTimeText';

export type QueryAge = Pick<UseQueryResult, 'dataUpdatedAt' | 'isError' | 'isRefetching'>;

/** Says how old a query's data is. Null while there is no reason to doubt it. */
export function useLastUpdated(query: QueryAge): string | null {
  const { t } = useTranslation();
  const timeText = useTimeText();
  const { connection } = useApi();
  const isOffline = useIsOffline();
  const hasData = query.dataUpdatedAt > 0;
  if (!hasData || (!isOffline && !query.isError)) return null;

  const time = timeText(new Date(connection.toServerTime(query.dataUpdatedAt)));
  return t(isOffline ? 'offline.offlineSince' : 'offline.notRefreshed', { time });
}
