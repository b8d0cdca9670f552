import { listProductsRoute, type Product, type ProductPage } from '@qris/core/api/products';
import { z } from 'zod';
import type { Database } from '../../device/Device';
import { readValue, writeValue, type StoredValue } from '../../offline/storedValues';
import { emptyCatalog, withProducts, type Catalog } from './catalog';

/** Whose products are saved, and how far they have been fetched. */
const storedProgress: StoredValue<{ merchantId: string; cursor: string } | null> = {
  key: 'productProgress',
  schema: z.object({ merchantId: z.string(), cursor: z.string() }).nullable(),
  initial: null,
};

const rowsSchema = z.array(z.object({ json: z.string() }));
const productsSchema = listProductsRoute.schema.response[200].shape.items;

/** Another shop's products are dropped, and so are any that an older release saved in another shape. */
export async function loadCatalog(database: Database, merchantId: string): Promise<Catalog> {
  const progress = await readValue(database, storedProgress);
  const rows = rowsSchema.parse(await database.query('SELECT json FROM products'));
  const products = productsSchema.safeParse(rows.map(({ json }) => JSON.parse(json)));
  if (progress?.merchantId === merchantId && products.success) {
    const own = products.data.filter((product) => product.merchantId === merchantId);
    return withProducts({ ...emptyCatalog, cursor: progress.cursor }, own);
  }

  await writeValue(database, storedProgress, null);
  await database.query('DELETE FROM products');
  return emptyCatalog;
}

/** The cursor is written last, so an app that is killed in between fetches the page again. */
export async function savePage(database: Database, merchantId: string, page: ProductPage): Promise<void> {
  await saveProducts(database, page.items);
  await writeValue(database, storedProgress, { merchantId, cursor: page.resumeCursor });
}

export async function saveProducts(database: Database, products: Product[]): Promise<void> {
  if (products.length === 0) return;
  await database.query(
    `INSERT INTO products (id, json) VALUES ${products.map(() => '(?, ?)').join(', ')}
     ON CONFLICT (id) DO UPDATE SET json = excluded.json
     WHERE excluded.json ->> 'version' > products.json ->> 'version'`,
    products.flatMap((product) => [product.id, JSON.stringify(product)]),
  );
}
