import type { Product, ProductFields } from '@qris/core/api/products';
import type { Commit, Database } from '../../db/database';
import { withMerchantLock } from '../../db/withMerchantLock';
import { Refusal } from '../../Refusal';
import { saveProduct } from './saveProduct';

export function updateProduct(db: Database, merchantId: string, id: string, fields: ProductFields): Promise<Product> {
  return withMerchantLock(db, merchantId, async (commit) => {
    const product = await readProduct(commit, merchantId, id);
    if (!product.active) throw new Refusal('not_found');
    return saveProduct(commit, { ...product, ...fields, sku: fields.sku || null });
  });
}

export function deleteProduct(db: Database, merchantId: string, id: string): Promise<Product> {
  return withMerchantLock(db, merchantId, async (commit) => {
    const product = await readProduct(commit, merchantId, id);
    return product.active ? saveProduct(commit, { ...product, active: false }) : product;
  });
}

function readProduct(commit: Commit, merchantId: string, id: string): Promise<Product> {
  return commit
    .selectFrom('products')
    .selectAll()
    .where('id', '=', id)
    .where('merchantId', '=', merchantId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}
