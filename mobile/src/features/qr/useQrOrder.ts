import {
  cancelQrOrderRoute,
  checkQrOrderRoute,
  getQrOrderRoute,
  qrOrderSchema,
  type QrOrder,
} from '@qris/core/api/qrOrders';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../api/ApiContext';
import { queryKeyOf, useRouteQuery } from '../../api/useRouteQuery';
import { laterOf } from './laterOf';

/** The stream brings news at once. This covers the time that it takes to notice a dead socket, with a customer waiting. */
const REREAD_MILLISECONDS = 4_000;

export function useQrOrder(id: string): UseQueryResult<QrOrder> {
  return useRouteQuery(
    getQrOrderRoute,
    { params: { id } },
    {
      refetchInterval: ({ state }) => (state.data && isUndecided(state.data) ? REREAD_MILLISECONDS : false),
      structuralSharing: (shown, arrived) =>
        laterOf(qrOrderSchema.optional().parse(shown), qrOrderSchema.parse(arrived)),
    },
  );
}

type OrderActions = { check: () => Promise<void>; cancel: () => Promise<void> };

export function useOrderActions(id: string): OrderActions {
  const api = useApi();
  const rememberOrder = useRememberOrder();
  return {
    check: async () => rememberOrder(await api.call(checkQrOrderRoute, { params: { id } })),
    cancel: async () => rememberOrder(await api.call(cancelQrOrderRoute, { params: { id } })),
  };
}

/** Hands an order from a reply to the screens that show it. */
export function useRememberOrder(): (order: QrOrder) => void {
  const queryClient = useQueryClient();
  return (order) => {
    queryClient.setQueryData(queryKeyOf(getQrOrderRoute, { params: { id: order.id } }), order);
  };
}

function isUndecided(order: QrOrder): boolean {
  return order.status !== 'paid' && !order.confirmedUnpaid;
}
