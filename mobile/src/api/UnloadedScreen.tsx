import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';
import { errorText } from './errorText';

/** Takes a screen's place while its query has nothing to show. */
export function UnloadedScreen({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      {query.isError ? <ErrorState message={errorText(t, query.error)} onRetry={query.refetch} /> : <LoadingState />}
    </Screen>
  );
}
