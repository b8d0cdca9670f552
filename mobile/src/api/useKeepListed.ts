import type { Route } from '@qris/core/api/route';
import { useReplyCache } from './ApiContext';
import { queryKeyOf } from './useRouteQuery';

/** Hands a list's item to the route that gives it by id, so that it opens at once, even offline. A newer copy stays. */
export function useKeepListed(route: Pick<Route, 'url'>): (item: { id: string }, fetchedAt: number) => void {
  const replyCache = useReplyCache();
  return (item, fetchedAt) => replyCache.seed(queryKeyOf(route, { params: { id: item.id } }), item, fetchedAt);
}
