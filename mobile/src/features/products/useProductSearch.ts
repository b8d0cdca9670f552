import type { Product } from '@qris/core/api/products';
import { useMemo, useState } from 'react';

const ACCENTS = /[\u0300-\u036f]/g;

type ProductSearch = { search: string; setSearch: (search: string) => void; matches: Product[] };

/** A product matches if its name or SKU holds every word typed, in any order and whatever the case or accents. */
export function useProductSearch(products: Product[] | undefined): ProductSearch {
  const [search, setSearch] = useState('');
  const isSearching = search.trim() !== '';

  const index = useMemo(() => {
    if (!isSearching) return undefined;
    return products?.map((product) => ({ product, text: plain(`${product.name} ${product.sku ?? ''}`) }));
  }, [products, isSearching]);

  const matches = useMemo(() => {
    if (index === undefined) return products ?? [];
    const words = plain(search).split(/\s+/);
    return index.filter(({ text }) => words.every((word) => text.includes(word))).map(({ product }) => product);
  }, [products, index, search]);

  return { search, setSearch, matches };
}

function plain(text: string): string {
  return text.normalize('NFD').replace(ACCENTS, '').toLowerCase();
}
