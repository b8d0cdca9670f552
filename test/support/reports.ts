import { succeeding } from './client';
import type { Shop } from './shop';
import type { World } from './world';

/** The file's text, with its byte-order mark. */
export async function downloadCsv(world: World, shop: Shop, query: Record<string, string> = {}) {
  const headers = { authorization: `Bearer ${shop.owner.token}` };
  const response = await fetch(`${world.url}/transactions.csv?${new URLSearchParams(query)}`, { headers });
  return Buffer.from(await response.arrayBuffer()).toString();
}

/** The items of every page of a list. */
export async function readAllPages(shop: Shop, path: string, query: Record<string, string> = {}) {
  const items = [];
  const parameters = new URLSearchParams(query);
  for (;;) {
    const page = await succeeding(shop.owner.get(`${path}?${parameters}`));
    items.push(...page.items);
    if (page.nextCursor === null) return items;
    parameters.set('cursor', page.nextCursor);
  }
}
