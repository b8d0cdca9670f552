import { saleRequestSchema, type SaleItem } from '@qris/core/api/sales';
import { MAX_LINES, MAX_QUANTITY, subtotalOf } from '@qris/core/rules/cart';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** A cart's id becomes its sale's if it is paid in cash, so it can't be rung up twice. */
const cartSchema = saleRequestSchema.pick({ id: true, items: true, discount: true }).extend({
  /** The QR orders shown for it, oldest first. Any of them may still be paid late. */
  orderIds: z.array(z.string()),
  /** The order that it is parked to wait for. Until that closes, the cart can't be changed. */
  awaitedOrderId: z.string().nullable(),
});
export type Cart = z.infer<typeof cartSchema>;

/** `current` is null while nothing is rung up. */
export const cartsSchema = z.object({ current: cartSchema.nullable(), parked: z.array(cartSchema) });
export type Carts = z.infer<typeof cartsSchema>;

const initialState: Carts = { current: null, parked: [] };

export const cartsSlice = createSlice({
  name: 'carts',
  initialState,
  reducers: {
    cartsRestored: (_carts, action: PayloadAction<Carts>) => action.payload,

    itemAdded(
      carts,
      { payload: { item, newCartId } }: PayloadAction<{ item: Omit<SaleItem, 'qty'>; newCartId: string }>,
    ) {
      carts.current ??= { id: newCartId, items: [], discount: 0, orderIds: [], awaitedOrderId: null };
      const { items } = carts.current;
      const line = items.find(
        ({ productId, name, price }) => productId === item.productId && name === item.name && price === item.price,
      );
      if (line) line.qty = Math.min(line.qty + 1, MAX_QUANTITY);
      else if (items.length < MAX_LINES) items.push({ ...item, qty: 1 });
    },

    /** A quantity of 0 removes the line. */
    quantitySet(carts, { payload: { lineIndex, qty } }: PayloadAction<{ lineIndex: number; qty: number }>) {
      const cart = carts.current;
      if (cart === null) return;
      cart.items = cart.items
        .map((line, index) => (index === lineIndex ? { ...line, qty } : line))
        .filter((line) => line.qty > 0);
      cart.discount = Math.min(cart.discount, subtotalOf(cart.items));
      if (cart.items.length === 0) carts.current = null;
    },

    discountSet(carts, action: PayloadAction<number>) {
      if (carts.current) carts.current.discount = action.payload;
    },

    cartParked: (carts) => parkCurrent(carts),

    codeShown(carts, { payload: orderId }: PayloadAction<string>) {
      if (carts.current === null) return;
      carts.current.orderIds.push(orderId);
      carts.current.awaitedOrderId = orderId;
      parkCurrent(carts);
    },

    /** Whatever was being rung up is parked in its place. */
    cartResumed(carts, { payload: cartId }: PayloadAction<string>) {
      const cart = carts.parked.find(({ id }) => id === cartId);
      if (cart === undefined) return;
      carts.parked = carts.parked.filter(({ id }) => id !== cartId);
      parkCurrent(carts);
      carts.current = { ...cart, awaitedOrderId: null };
    },

    /** It was paid for, or cleared. */
    cartClosed(carts, { payload: cartId }: PayloadAction<string>) {
      if (carts.current?.id === cartId) carts.current = null;
      carts.parked = carts.parked.filter(({ id }) => id !== cartId);
    },
  },
});

export const { cartsRestored, itemAdded, quantitySet, discountSet, cartParked, codeShown, cartResumed, cartClosed } =
  cartsSlice.actions;

export function allCarts({ current, parked }: Carts): Cart[] {
  return current === null ? parked : [current, ...parked];
}

function parkCurrent(carts: Carts): void {
  if (carts.current) carts.parked.push(carts.current);
  carts.current = null;
}
