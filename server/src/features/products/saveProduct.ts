import type { Product } from '@qris/core/api/products';
import { sql } from 'kysely';
import type { Commit } from '../../db/database';
import { appendEvent } from '../../events/appendEvents';
import { Refusal } from '../../Refusal';

type Unsaved = Omit<Product, 'version'>;

/**
 * Stores a product under its shop's next version, and tells the shop's phones. The commit must hold the merchant's
 * lock, which makes versions follow the order of commits: a phone that has read up to one has missed nothing below it.
 */
export async function saveProduct(commit: Commit, product: Unsaved): Promise<Product> {
  if (await isSkuTaken(commit, product)) throw new Refusal('sku_taken');

  const { merchantId } = product;
  const version = sql<number>`(select coalesce(max(version), 0) + 1 from products where merchant_id = ${merchantId})`;
  const saved = await commit
    .insertInto('products')
    .values({ ...product, version })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ ...product, version })
        .where('products.merchantId', '=', merchantId),
    )
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('id_reused'));

  await appendEvent(commit, merchantId, { type: 'products' });
  return saved;
}

async function isSkuTaken(commit: Commit, { id, merchantId, sku }: Unsaved): Promise<boolean> {
  if (sku === null) return false;
  const holder = await commit
    .selectFrom('products')
    .select('id')
    .where('merchantId', '=', merchantId)
    .where(sql<boolean>`active and lower(sku) = lower(${sku})`)
    .executeTakeFirst();
  return holder !== undefined && holder.id !== id;
}
