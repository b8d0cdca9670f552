import type { List } from '@qris/core/api/fields';
import type { TopupProduct } from '@qris/core/api/topups';
import { normalizeCustomerNumber, type TopupCategory } from '@qris/core/rules/customerNumber';
import { answerOf } from '../../answerOf';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';

type Filter = { category: TopupCategory; brand?: string };

export async function listTopupProducts(
  { biller }: Services,
  { category, brand }: Filter,
): Promise<List<TopupProduct>> {
  const items = answerOf(await biller.listProducts())
    .filter((product) => product.category === category && (brand === undefined || product.brand === brand))
    .sort(cheapestFirst);
  return { items, nextCursor: null };
}

export async function readAvailableProduct({ biller }: Services, code: string): Promise<TopupProduct> {
  const product = answerOf(await biller.listProducts()).find((product) => product.code === code);
  if (!product?.available) throw new Refusal('product_unavailable');
  return product;
}

export function readCustomerNumber(category: TopupCategory, typed: string): string {
  const customerNumber = normalizeCustomerNumber(category, typed);
  if (customerNumber === null) throw new Refusal('invalid_customer_number');
  return customerNumber;
}

/** Bills have no cost, and go last. */
function cheapestFirst(first: TopupProduct, second: TopupProduct): number {
  if (first.cost === second.cost) return first.name.localeCompare(second.name);
  return (first.cost ?? Infinity) - (second.cost ?? Infinity);
}
