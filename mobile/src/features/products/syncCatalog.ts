import { listProductsRoute } from '@qris/core/api/products';
import type { Api } from '../../api/createApi';
import type { Database } from '../../device/Device';
import { withProducts, type Catalog } from './catalog';
import { loadCatalog, savePage } from './savedCatalog';

type Sync = {
  api: Api;
  database: Database;
  merchantId: string;
  /** Aborted when a newer sync starts, or the session ends. */
  signal: AbortSignal;
  /** Gets the saved products and then each page, so that selling needn't wait for the end. */
  show: (catalog: Catalog) => void;
};

/** Fetches and saves what has changed. If nothing has, it gives back the very same catalog, and nothing is redrawn. */
export async function syncCatalog(sync: Sync, shown: Catalog | undefined): Promise<Catalog> {
  const { api, database, merchantId, signal, show } = sync;
  let catalog = shown ?? (await loadCatalog(database, merchantId));
  let hasMore = true;

  while (hasMore && !signal.aborted) {
    if (catalog !== shown && catalog.cursor !== undefined) show(catalog);
    const page = await api.call(listProductsRoute, { query: { cursor: catalog.cursor } });
    if (signal.aborted || page.resumeCursor === catalog.cursor) break;

    await savePage(database, merchantId, page);
    catalog = { ...withProducts(catalog, page.items), cursor: page.resumeCursor };
    hasMore = page.nextCursor !== null;
  }
  return catalog;
}
