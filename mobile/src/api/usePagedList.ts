import type { List } from '@qris/core/api/fields';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { z } from 'zod';
import { useApi, useReplyCache } from './ApiContext';
import type { ApiRequest, TypedRoute, UrlFields } from './request';
import { queryKeyOf } from './useRouteQuery';

type Cursor = string | null;

/** The items of a paged route, as far as they have been loaded. Its first pages are saved, like any reply. */
export function usePagedList<Item, Params extends UrlFields = never, Query extends UrlFields = never>(
  route: TypedRoute<List<Item>, Params, Query, never>,
  request: NoInfer<ApiRequest<Params, Query, never>> = {},
  { enabled = true, isSaved = true } = {},
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({ ...usePagesOptions(route, request), select: itemsOf<Item>, enabled, meta: { isSaved } });
}

/** For what a page holds beside its items. It shares its requests with `usePagedList`. */
export function useFirstPage<Page extends List<unknown>, Query extends UrlFields = never>(
  route: TypedRoute<Page, never, Query, never>,
  request: NoInfer<ApiRequest<never, Query, never>>,
): Page | undefined {
  return useInfiniteQuery(usePagesOptions(route, request)).data?.pages[0];
}

function usePagesOptions<Page extends List<unknown>>(
  route: TypedRoute<Page, UrlFields, UrlFields, never>,
  request: ApiRequest,
): UseInfiniteQueryOptions<Page, Error, InfiniteData<Page, Cursor>, QueryKey, Cursor> {
  const api = useApi();
  const replyCache = useReplyCache();
  const queryKey = [...queryKeyOf(route, request), 'pages'];

  function fetchPage({ pageParam }: { pageParam: Cursor }): Promise<Page> {
    const query = { ...request.query, cursor: pageParam ?? undefined };
    return api.call<Page, UrlFields, UrlFields>(route, { params: request.params, query });
  }

  function restorePages(): InfiniteData<Page, Cursor> | undefined {
    const schema = z.object({ pages: z.array(route.schema.response[200]), pageParams: z.array(z.string().nullable()) });
    return replyCache.restore(queryKey, schema);
  }

  return {
    queryKey,
    queryFn: fetchPage,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    initialData: restorePages,
    initialDataUpdatedAt: () => replyCache.savedAt(queryKey),
    gcTime: 0,
  };
}

function itemsOf<Item>({ pages }: { pages: List<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}
