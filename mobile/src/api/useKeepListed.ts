import type { Route } from '@qris/core/api/route';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeyOf } from './useRouteQuery';

/** Hands a list's item to the route that gives it by id, so that it opens at once, even offline. A newer copy stays. */
export function useKeepListed(route: Pick<Route, 'url'>): (item: { id: string }, fetchedAt: number) => void {
  const queryClient = useQueryClient();
  return (item, fetchedAt) => {
    const queryKey = queryKeyOf(route, { params: { id: item.id } });
    const knownAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (fetchedAt > knownAt) queryClient.setQueryData(queryKey, item, { updatedAt: fetchedAt });
  };
}
