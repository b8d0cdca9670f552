import type { Sale, SaleItem } from '@qris/core/api/sales';
import type { ColumnType, Generated, Selectable } from 'kysely';

export type SalesTable = {
  /** Also the id of a QRIS sale's order. */
  id: string;
  merchantId: string;
  items: ColumnType<SaleItem[], string, never>;
  discount: number;
  total: number;
  method: Sale['method'];
  tendered: number | null;
  replacesSaleId: string | null;
  /** Shared by all charges of one cart. It is the id of the first. */
  cartId: string;
  /** The sticker payment that a QRIS sale claimed. Such a sale has no order. */
  paymentId: string | null;
  /** What paid for it. */
  transactionId: string | null;
  /** True for the first of a cart's sales to be paid, until it is refunded. */
  countsGoods: Generated<boolean>;
  cashierUid: string;
  createdAt: Date;
};
export type SaleRow = Selectable<SalesTable>;

/** What was sold of each product on each Jakarta day. `gross` is at the lines' prices, before any discount. */
export type DailyGoodsTable = {
  merchantId: string;
  day: string;
  method: Sale['method'];
  productId: string;
  name: string;
  quantity: number;
  gross: number;
};

/** The furthest position that has been recorded from each phone's queue of cash sales. */
export type SaleQueuesTable = { merchantId: string; id: string; position: number };
