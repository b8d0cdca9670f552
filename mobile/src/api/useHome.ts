import { getHomeRoute, type Home } from '@qris/core/api/home';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAppSelector } from '../store/store';
import { useRouteQuery } from './useRouteQuery';

export function useHome(): UseQueryResult<Home> {
  const queueId = useAppSelector((state) => state.saleQueue.id);
  return useRouteQuery(getHomeRoute, { query: { queueId } });
}
