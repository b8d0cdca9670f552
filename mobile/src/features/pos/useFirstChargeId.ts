import { allCarts } from '../../store/cartsSlice';
import { useAppSelector } from '../../store/store';

/** The sale that a new charge of a cart replaces, so that its goods count once whichever of them is paid. */
export function useFirstChargeId(cartId: string): string | undefined {
  const cart = useAppSelector((state) => allCarts(state.carts).find(({ id }) => id === cartId));
  return cart?.codes[0]?.orderId ?? cart?.stickerSaleId;
}
