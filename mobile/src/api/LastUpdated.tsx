import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/useLanguage';
import { Banner } from '../ui/Banner';
import { useApi } from './ApiContext';
import { useIsOffline } from './useIsOffline';

type Props = { query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isError'> };

/** Says how old a query's data is, when it may be out of date. */
export function LastUpdated({ query }: Props): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { connection } = useApi();
  const isOffline = useIsOffline();
  if (!isOffline && !query.isError) {
    return null;
  }

  const time = formatDayAndTime(new Date(connection.toServerTime(query.dataUpdatedAt)), language);
  return <Banner tone="waiting" message={t(isOffline ? 'offline.offlineSince' : 'offline.notRefreshed', { time })} />;
}
