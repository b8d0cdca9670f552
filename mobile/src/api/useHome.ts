import { getHomeRoute, type Home } from '@qris/core/api/home';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from './useRouteQuery';

export function useHome(): UseQueryResult<Home> {
  return useRouteQuery(getHomeRoute);
}
