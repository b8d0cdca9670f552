import { cancelQrOrderRoute, checkQrOrderRoute, getQrOrderRoute, type QrOrder } from '@qris/core/api/qrOrders';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { queryKeyOf, useRouteQuery } from '../../api/useRouteQuery';
import { useDevice } from '../../device/DeviceContext';

/** The stream brings news at once. This covers the time that it takes to notice a dead socket, with a customer waiting. */
const REREAD_MILLISECONDS = 4_000;

export function useQrOrder(id: string): UseQueryResult<QrOrder> {
  return useRouteQuery(
    getQrOrderRoute,
    { params: { id } },
    { refetchInterval: ({ state }) => (state.data && isUndecided(state.data) ? REREAD_MILLISECONDS : false) },
  );
}

type OrderActions = { check: () => Promise<void>; cancel: () => Promise<void> };

export function useOrderActions(id: string): OrderActions {
  const { t } = useTranslation();
  const api = useApi();
  const { toast } = useDevice();
  const rememberOrder = useRememberOrder();

  async function check(): Promise<void> {
    const order = await api.call(checkQrOrderRoute, { params: { id } });
    const shown = rememberOrder(order);
    if (shown.status === 'open') toast(t('qr.stillUnpaid'));
  }

  async function cancel(): Promise<void> {
    rememberOrder(await api.call(cancelQrOrderRoute, { params: { id } }));
  }

  return { check, cancel };
}

/** Puts an order from a reply on screen, unless news of its payment overtook that reply. Gives the one now shown. */
export function useRememberOrder(): (order: QrOrder) => QrOrder {
  const queryClient = useQueryClient();
  return (order) => {
    const queryKey = queryKeyOf(getQrOrderRoute, { params: { id: order.id } });
    const known = queryClient.getQueryData<QrOrder>(queryKey);
    if (known?.status === 'paid') return known;
    queryClient.setQueryData(queryKey, order);
    return order;
  };
}

function isUndecided(order: QrOrder): boolean {
  return order.status !== 'paid' && !order.confirmedUnpaid;
}
