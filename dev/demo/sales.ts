import type { SaleRequest } from '@qris/core/api/sales';
import { likelyTenders, totalOf } from '@qris/core/rules/cart';
import { createSale } from '../../server/src/features/sales/createSale';
import { chooseFrom, chooseId } from './chance';
import { payOrder, visitsOf, type Visit } from './customers';
import { servicesAt, type Demo } from './Demo';
import { demoOwner } from './owner';
import { DISHES, DRINKS } from './products';

const PARTY_SIZES = [1, 1, 1, 2, 2, 3];
const DISCOUNTS = [0, 0, 0, 0, 0, 0, 0, 2_000];
const METHODS: SaleRequest['method'][] = ['cash', 'cash', 'cash', 'qris'];

/** Meals rung up at the counter, and paid in cash or by a dynamic code. */
export async function seedSales(demo: Demo): Promise<void> {
  const owner = await demoOwner(demo.services.db);
  for (const visit of visitsOf(demo, { kind: 'sale', fewestADay: 3, mostADay: 8 })) {
    const { qrOrderId } = await createSale(servicesAt(demo.services, visit.time), owner, ringUp(visit));
    if (qrOrderId !== null) await payOrder(demo, visit, qrOrderId);
  }
}

function ringUp({ name: visit, time }: Visit): SaleRequest {
  const qty = chooseFrom(`party of ${visit}`, PARTY_SIZES);
  const meal = [chooseFrom(`dish of ${visit}`, DISHES), chooseFrom(`drink of ${visit}`, DRINKS)];
  const cart = {
    items: meal.map(({ id, name, price }) => ({ productId: id, name, price, qty })),
    discount: chooseFrom(`discount of ${visit}`, DISCOUNTS),
  };

  const total = totalOf(cart);
  const method = chooseFrom(`method of ${visit}`, METHODS);
  const tendered = method === 'cash' ? chooseFrom(`cash of ${visit}`, [total, ...likelyTenders(total)]) : null;
  return { id: chooseId(visit), ...cart, method, tendered, createdAt: time.toISOString() };
}
