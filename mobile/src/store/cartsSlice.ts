import { saleRequestSchema, type SaleItem } from '@qris/core/api/sales';
import { MAX_LINES, MAX_QUANTITY, subtotalOf } from '@qris/core/rules/cart';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const goodsSchema = saleRequestSchema.pick({ items: true, discount: true });
type Goods = z.infer<typeof goodsSchema>;

/** A cart's id becomes its sale's if it is paid in cash, so it can't be rung up twice. */
const cartSchema = goodsSchema.extend({
  id: z.string(),
  /** The codes shown for it, oldest first, and what each was for. Any of them may still be paid late. */
  codes: z.array(goodsSchema.extend({ orderId: z.string() })),
  /** The order that it is parked to wait for. Until that closes, the cart can't be changed. */
  awaitedOrderId: z.string().nullable(),
  /** Set once attaching a sticker payment has been tried, which may have worked although its reply was lost. */
  stickerSaleId: z.string().optional(),
});
export type Cart = z.infer<typeof cartSchema>;

/** `current` is null while nothing is rung up. */
export const cartsSchema = z.object({ current: cartSchema.nullable(), parked: z.array(cartSchema) });
export type Carts = z.infer<typeof cartsSchema>;

type Payment = { cartId: string; paid: Goods; newCartId: string };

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
      carts.current ??= { id: newCartId, items: [], discount: 0, codes: [], awaitedOrderId: null };
      const { items } = carts.current;
      const line = items.find((other) => isSameItem(other, item));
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

    codeShown(carts, { payload: { cartId, orderId } }: PayloadAction<{ cartId: string; orderId: string }>) {
      const cart = allCarts(carts).find(({ id }) => id === cartId);
      if (cart === undefined) return;
      cart.codes.push({ orderId, items: cart.items, discount: cart.discount });
      cart.awaitedOrderId = orderId;
      if (cart === carts.current) parkCurrent(carts);
    },

    /** A code pays for what it was shown for. Anything rung up since then stays, as a new cart. */
    codePaid(carts, { payload: { orderId, newCartId } }: PayloadAction<{ orderId: string; newCartId: string }>) {
      for (const cart of allCarts(carts)) {
        const code = cart.codes.find((shown) => shown.orderId === orderId);
        if (code) takeOutPaid(carts, { cartId: cart.id, paid: code, newCartId });
      }
    },

    stickerPaid: (carts, action: PayloadAction<Payment>) => takeOutPaid(carts, action.payload),

    attachingBegan(carts, { payload: { cartId, saleId } }: PayloadAction<{ cartId: string; saleId: string }>) {
      const cart = allCarts(carts).find(({ id }) => id === cartId);
      if (cart) cart.stickerSaleId = saleId;
    },

    /** Whatever was being rung up is parked in its place. */
    cartResumed(carts, { payload: cartId }: PayloadAction<string>) {
      const cart = carts.parked.find(({ id }) => id === cartId);
      if (cart === undefined) return;
      carts.parked = carts.parked.filter(({ id }) => id !== cartId);
      parkCurrent(carts);
      carts.current = { ...cart, awaitedOrderId: null };
    },

    /** It was paid in cash, or cleared. */
    cartClosed(carts, { payload: cartId }: PayloadAction<string>) {
      if (carts.current?.id === cartId) carts.current = null;
      carts.parked = carts.parked.filter(({ id }) => id !== cartId);
    },
  },
});

export const {
  cartsRestored,
  itemAdded,
  quantitySet,
  discountSet,
  cartParked,
  codeShown,
  codePaid,
  attachingBegan,
  stickerPaid,
  cartResumed,
  cartClosed,
} = cartsSlice.actions;

export function allCarts({ current, parked }: Carts): Cart[] {
  return current === null ? parked : [current, ...parked];
}

function parkCurrent(carts: Carts): void {
  if (carts.current) carts.parked.push(carts.current);
  carts.current = null;
}

function takeOutPaid(carts: Carts, { cartId, paid, newCartId }: Payment): void {
  function whatIsLeftOf(cart: Cart): Cart | null {
    if (cart.id !== cartId) return cart;
    const unpaid = subtract(cart, paid);
    return unpaid.items.length === 0 ? null : { id: newCartId, ...unpaid, codes: [], awaitedOrderId: null };
  }

  carts.current &&= whatIsLeftOf(carts.current);
  carts.parked = carts.parked.map(whatIsLeftOf).filter((cart) => cart !== null);
}

function subtract(goods: Goods, paid: Goods): Goods {
  const paidQuantityOf = (line: SaleItem): number => paid.items.find((other) => isSameItem(other, line))?.qty ?? 0;
  const items = goods.items
    .map((line) => ({ ...line, qty: line.qty - paidQuantityOf(line) }))
    .filter((line) => line.qty > 0);
  const unusedDiscount = Math.max(goods.discount - paid.discount, 0);
  return { items, discount: Math.min(unusedDiscount, subtotalOf(items)) };
}

function isSameItem(line: SaleItem, item: Omit<SaleItem, 'qty'>): boolean {
  // A typed line has no productId on the phone, and a null one from the server.
  const isSameProduct = (line.productId ?? null) === (item.productId ?? null);
  return isSameProduct && line.name === item.name && line.price === item.price;
}
