import type { QrOrder } from '@qris/core/api/qrOrders';
import { getSaleRoute } from '@qris/core/api/sales';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useQrOrder } from '../qr/useQrOrder';

/** A sale's own order, unless that closed and an earlier code for the same cart was paid. Then it is the paid one. */
export function useDecidingOrder(saleId: string): UseQueryResult<QrOrder> {
  const status = useQrOrder(saleId).data?.status;
  const isClosed = status === 'cancelled' || status === 'expired';
  const sale = useRouteQuery(getSaleRoute, { params: { id: saleId } }, { enabled: isClosed });
  const paidSaleId = isClosed ? sale.data?.paidSaleId : null;
  return useQrOrder(paidSaleId ?? saleId);
}
