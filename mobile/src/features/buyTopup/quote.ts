import {
  listTopupProductsRoute,
  lookUpBillRoute,
  lookUpMeterRoute,
  type Bill,
  type Meter,
  type TopupProduct,
} from '@qris/core/api/topups';
import { refusals } from '@qris/core/api/refusals';
import type { Api } from '../../api/createApi';
import { Refusal } from '../../api/errors';

export type TopupChoice = { product: TopupProduct; customerNumber: string };

/** All that the owner sees before paying. */
export type Quote = TopupChoice & { cost: number; suggested: number; meter?: Meter; bill?: Bill };

/** A bill is looked up, and so is a meter's owner. A phone product needs no request. */
export async function quoteFor(api: Api, choice: TopupChoice): Promise<Quote> {
  const { product, customerNumber } = choice;
  const { code, category, cost, suggested } = product;

  if (cost === null || suggested === null) {
    const bill = await api.call(lookUpBillRoute, { body: { productCode: code, customerNumber } });
    return { ...choice, cost: bill.cost, suggested: bill.suggested, bill };
  }
  const meter = category === 'electricity' ? await api.call(lookUpMeterRoute, { body: { customerNumber } }) : undefined;
  return { ...choice, cost, suggested, meter };
}

/** For when the server has said that a quote is out of date. */
export async function quoteAfresh(api: Api, { product, customerNumber }: TopupChoice): Promise<Quote> {
  const { items } = await api.call(listTopupProductsRoute, {
    query: { category: product.category, brand: product.brand },
  });
  const current = items.find(({ code }) => code === product.code);
  if (current === undefined)
    throw new Refusal({ code: 'product_unavailable', message: refusals.product_unavailable.message });
  return quoteFor(api, { product: current, customerNumber });
}
