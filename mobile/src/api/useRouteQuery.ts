import type { Route } from '@qris/core/api/route';
import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useReplyCache } from './ApiContext';
import type { ApiRequest, TypedRoute, UrlFields } from './request';

/** A route's reply: the saved one at once, if there is one, and then the server's. */
export function useRouteQuery<Reply, Params extends UrlFields = never, Query extends UrlFields = never>(
  route: TypedRoute<Reply, Params, Query, never>,
  request: NoInfer<ApiRequest<Params, Query, never>> = {},
  options: NoInfer<Omit<UseQueryOptions<Reply>, 'queryKey' | 'queryFn' | 'initialData'>> = {},
): UseQueryResult<Reply> {
  const api = useApi();
  const replyCache = useReplyCache();
  const queryKey = queryKeyOf(route, request);

  return useQuery({
    ...options,
    queryKey,
    queryFn: () => api.call(route, request),
    initialData: () => replyCache.restore(queryKey, route.schema.response[200]),
    initialDataUpdatedAt: () => replyCache.savedAt(queryKey),
  });
}

export function queryKeyOf(route: Pick<Route, 'url'>, request: ApiRequest = {}): QueryKey {
  return [route.url, request];
}
