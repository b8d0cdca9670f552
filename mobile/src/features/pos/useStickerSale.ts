import { createSaleRoute, getSaleRoute, type Sale } from '@qris/core/api/sales';
import type { Transaction } from '@qris/core/api/transactions';
import { useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/ApiContext';
import { NetworkError } from '../../api/errors';
import { queryKeyOf, useRouteQuery } from '../../api/useRouteQuery';
import { useDevice } from '../../device/DeviceContext';
import { allCarts, attachingBegan, type Cart } from '../../store/cartsSlice';
import { useAppDispatch, useAppSelector } from '../../store/store';

type StickerSale = {
  attach: (payment: Transaction) => Promise<void>;
  /** Known from the reply or, if that was lost, from asking afterwards. */
  paidSale: Sale | undefined;
  /** True while a try has had no answer, and the server can't be asked. */
  mayBePaid: boolean;
};

/** Pays for a cart with a payment that was made to the sticker. Every try has one sale id, so at most one is attached. */
export function useStickerSale({ id: cartId, items, discount, codes }: Cart): StickerSale {
  const api = useApi();
  const { newId } = useDevice();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const triedId = useAppSelector((state) => allCarts(state.carts).find(({ id }) => id === cartId)?.stickerSaleId);
  const sale = useRouteQuery(getSaleRoute, { params: { id: triedId ?? '' } }, { enabled: triedId !== undefined });

  async function attach(payment: Transaction): Promise<void> {
    const id = triedId ?? newId();
    dispatch(attachingBegan({ cartId, saleId: id }));
    const content = { items, discount, paymentId: payment.id, replacesSaleId: codes[0]?.orderId };
    const createdAt = new Date(api.now()).toISOString();
    const paidSale = await api.call(createSaleRoute, { body: { id, method: 'qris', createdAt, ...content } });
    queryClient.setQueryData(queryKeyOf(getSaleRoute, { params: { id } }), paidSale);
  }

  return { attach, paidSale: sale.data, mayBePaid: sale.error instanceof NetworkError };
}
