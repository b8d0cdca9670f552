import { randomUUID } from 'node:crypto';
import { appendSale } from '../src/offline/queuedSales';
import { phone, restartApp, shop, world } from './app';
import { see } from './user';

/** One item, paid exactly, by the owner, now. */
export function cashSale(price: number, fields = {}) {
  const items = [{ name: 'Kopi', price, qty: 1 }];
  const createdAt = world.clock.now().toISOString();
  return { id: randomUUID(), items, discount: 0, tendered: price, createdAt, cashierUid: shop.owner.uid, ...fields };
}

/** Starts the open app again with no network, and with these sales in its queue. */
export async function restartOfflineWith(sales: ReturnType<typeof cashSale>[]) {
  phone.network.turnOff();
  for (const sale of sales) await appendSale(phone.database, shop.id, sale);
  restartApp();
  await see(/waiting to sync/);
  await see(/You're offline/);
}

/** The amounts of the shop's transactions, in the order that the server took them. */
export async function amountsOnServer(ofShop = shop) {
  return (await ofShop.transactions()).map((transaction) => transaction.gross);
}
