import { randomUUID } from 'node:crypto';
import type { World } from './world';

export const COFFEE = { productId: 'c0ffee00-0000-4000-8000-000000000001', name: 'Kopi Susu', price: 10_000 };

/** The body for `POST /sales`: two coffees less 2,000, so 18,000. Fields replace the usual ones. */
export function qrisSale({ clock }: Pick<World, 'clock'>, fields = {}) {
  const cart = { items: [{ ...COFFEE, qty: 2 }], discount: 2_000 };
  return { id: randomUUID(), ...cart, method: 'qris', createdAt: clock.now().toISOString(), ...fields };
}

/** The same cart, with 20,000 tendered. */
export function cashSale(world: Pick<World, 'clock'>, fields = {}) {
  return qrisSale(world, { method: 'cash', tendered: 20_000, ...fields });
}

export function goodsSold({ db }: Pick<World, 'db'>) {
  return db.selectFrom('dailyGoods').selectAll().orderBy('day').orderBy('method').execute();
}
