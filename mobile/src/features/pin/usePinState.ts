import { getPinStateRoute, type PinState } from '@qris/core/api/pin';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { queryKeyOf, useRouteQuery } from '../../api/useRouteQuery';

export function usePinState(): UseQueryResult<PinState> {
  return useRouteQuery(getPinStateRoute);
}

/** Keeps the state that setting, changing or resetting the PIN answered with. */
export function useKeepPinState(): (state: PinState) => void {
  const queryClient = useQueryClient();
  return (state) => queryClient.setQueryData(queryKeyOf(getPinStateRoute), state);
}
