import type { Product, ProductRequest } from '@qris/core/api/products';
import type { Commit, Database } from '../../db/database';
import { withMerchantLock } from '../../db/withMerchantLock';
import { isRetry } from '../../isRetry';
import { Refusal } from '../../Refusal';
import { saveProduct } from './saveProduct';

const MAX_PRODUCTS = 10_000;

export function createProduct(db: Database, merchantId: string, request: ProductRequest): Promise<Product> {
  const content = { ...request, sku: request.sku || null, merchantId };
  return withMerchantLock(db, merchantId, async (commit) => {
    const stored = await commit.selectFrom('products').selectAll().where('id', '=', request.id).executeTakeFirst();
    if (isRetry(stored, content)) return stored;

    if ((await countProducts(commit, merchantId)) >= MAX_PRODUCTS) throw new Refusal('too_many_products');
    return saveProduct(commit, { ...content, active: true });
  });
}

async function countProducts(commit: Commit, merchantId: string): Promise<number> {
  const { count } = await commit
    .selectFrom('products')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('merchantId', '=', merchantId)
    .where('active', '=', true)
    .executeTakeFirstOrThrow();
  return count;
}
