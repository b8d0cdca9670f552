import { getMerchantRoute, type Merchant } from '@qris/core/api/merchant';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeyOf } from './useRouteQuery';

/** Hands the shop, as a reply gave it, to every screen that shows it. */
export function useRememberMerchant(): (merchant: Merchant) => void {
  const queryClient = useQueryClient();
  const queryKey = queryKeyOf(getMerchantRoute);
  return (merchant) => {
    queryClient.setQueryData(queryKey, merchant);
    // A slow reply may have been overtaken by an operator's decision.
    void queryClient.invalidateQueries({ queryKey });
  };
}
