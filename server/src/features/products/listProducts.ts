import type { ProductPage } from '@qris/core/api/products';
import type { Database } from '../../db/database';

/** About 45 kB, which arrives within a request's time-out on a poor signal. */
const PAGE_SIZE = 250;

/** A cursor is a version. A caller without one holds no products yet, so it needn't hear of deleted ones. */
export async function listProducts(db: Database, merchantId: string, cursor?: string): Promise<ProductPage> {
  const products = db.selectFrom('products').selectAll().where('merchantId', '=', merchantId);
  const wanted = cursor ? products.where('version', '>', Number(cursor)) : products.where('active', '=', true);
  const found = await wanted
    .orderBy('version')
    .limit(PAGE_SIZE + 1)
    .execute();

  const items = found.slice(0, PAGE_SIZE);
  const resumeCursor = items.at(-1)?.version.toString() ?? cursor ?? '0';
  return { items, nextCursor: found.length > PAGE_SIZE ? resumeCursor : null, resumeCursor };
}
