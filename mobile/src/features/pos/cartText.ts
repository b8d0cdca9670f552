import type { SaleItem } from '@qris/core/api/sales';
import type { TFunction } from 'i18next';

/** `2 × Kopi Susu, 1 × Es Teh`. */
export function cartText(t: TFunction, lines: SaleItem[]): string {
  return lines.map(({ name, qty }) => `${qty}\u00a0×\u00a0${name || t('pos.typedLine')}`).join(', ');
}
