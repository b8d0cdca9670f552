import { getMerchantRoute, type Merchant } from '@qris/core/api/merchant';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from './useRouteQuery';

export function useMerchant(): UseQueryResult<Merchant> {
  return useRouteQuery(getMerchantRoute);
}
