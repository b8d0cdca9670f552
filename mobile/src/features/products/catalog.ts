import type { Product } from '@qris/core/api/products';

/** A shop's products as of `cursor`. Deleted ones stay, so that an older copy can't bring one back. */
export type Catalog = { cursor: string | undefined; products: ReadonlyMap<string, Product> };

export const emptyCatalog: Catalog = { cursor: undefined, products: new Map() };

export function withProducts(catalog: Catalog, changed: Product[]): Catalog {
  const products = new Map(catalog.products);
  for (const product of changed) {
    const known = products.get(product.id);
    if (known === undefined || known.version < product.version) products.set(product.id, product);
  }
  return { ...catalog, products };
}

/** By name. `localeCompare` is left out because on Android each call crosses into Java. */
export function productsOnSale(catalog: Catalog): Product[] {
  return [...catalog.products.values()]
    .filter((product) => product.active)
    .map((product) => ({ product, key: `${product.name.toLowerCase()}\n${product.id}` }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ product }) => product);
}
