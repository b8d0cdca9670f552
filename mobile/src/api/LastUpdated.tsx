import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { useApi } from './ApiContext';
import { useIsOffline } from './useIsOffline';
import { useTimeText } from './useTimeText';

type Props = { query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isError'> };

/** Says how old a query's data is, when it may be out of date. */
export function LastUpdated({ query }: Props): ReactElement | null {
  const { t } = useTranslation();
  const timeText = useTimeText();
  const { connection } = useApi();
  const isOffline = useIsOffline();
  if (!isOffline && !query.isError) {
    return null;
  }

  const time = timeText(new Date(connection.toServerTime(query.dataUpdatedAt)));
  return <Banner tone="waiting" message={t(isOffline ? 'offline.offlineSince' : 'offline.notRefreshed', { time })} />;
}
