import type { Product } from '@qris/core/api/products';
import { useSearch, type Search } from '../../ui/useSearch';

export function useProductSearch(products: Product[] | undefined): Search<Product> {
  return useSearch(products, nameAndSku);
}

function nameAndSku({ name, sku }: Product): string {
  return `${name} ${sku ?? ''}`;
}
