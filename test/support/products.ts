import { randomUUID } from 'node:crypto';
import type { ProductFields } from '@qris/core/api/products';
import { sql } from 'kysely';
import { succeeding } from './client';
import type { Shop } from './shop';
import type { World } from './world';

export function addProduct(shop: Shop, fields: ProductFields) {
  return succeeding(shop.owner.post('/products', { id: randomUUID(), ...fields }));
}

/** Fills a shop that has no products with `Produk 1` (SKU `P1`), `Produk 2` and so on, at 1,000 each. */
export async function stockProducts({ db }: World, shop: Shop, count: number) {
  await sql`
    insert into products (id, merchant_id, name, price, sku, active, version)
    select gen_random_uuid(), ${shop.id}, 'Produk ' || number, 1000, 'P' || number, true, number
    from generate_series(1, ${count}::integer) as number`.execute(db);
}
