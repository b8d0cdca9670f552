import type { Product } from '@qris/core/api/products';

/** A deleted product keeps its row, so that a phone that was offline still hears of the deletion. */
export type ProductsTable = Product;
