import type { SaleRequest } from '@qris/core/api/sales';
import { changeFor, lineTotal, subtotalOf, totalOf } from '@qris/core/rules/cart';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { TFunction } from 'i18next';
import type { FactProps } from '../../ui/Fact';

export type Basket = Pick<SaleRequest, 'items' | 'discount' | 'tendered'>;

type ItemLine = { name: string; count: string; amount: string };
export type BasketLines = { items: ItemLine[]; sums: FactProps[] };

export function basketLines(t: TFunction, basket: Basket): BasketLines {
  const items = basket.items.map((item) => ({
    name: item.name || t('pos.typedLine'),
    count: `${item.qty} × ${formatRupiah(item.price)}`,
    amount: formatRupiah(lineTotal(item)),
  }));
  return { items, sums: sumsOf(t, basket).map(({ label, amount }) => ({ label, value: formatRupiah(amount) })) };
}

function sumsOf(t: TFunction, basket: Basket): { label: string; amount: number }[] {
  const { items, discount, tendered } = basket;
  const total = totalOf(basket);
  const sums = [];
  if (discount > 0) {
    sums.push({ label: t('receipt.subtotal'), amount: subtotalOf(items) });
    sums.push({ label: t('pos.discount'), amount: -discount });
  }
  sums.push({ label: t('pos.total'), amount: total });
  if (typeof tendered === 'number' && tendered > total) {
    sums.push({ label: t('receipt.tendered'), amount: tendered });
    sums.push({ label: t('pos.change'), amount: changeFor(total, tendered) });
  }
  return sums;
}
