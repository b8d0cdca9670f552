import { useMemo, useState } from 'react';

const ACCENTS = /[\u0300-\u036f]/g;

export type Search<Item> = { search: string; setSearch: (search: string) => void; matches: Item[] };

/** An item matches if its text holds every word typed, in any order and whatever the case or accents. */
export function useSearch<Item>(items: Item[] | undefined, textOf: (item: Item) => string): Search<Item> {
  const [search, setSearch] = useState('');
  const isSearching = search.trim() !== '';

  const index = useMemo(() => {
    if (!isSearching) return undefined;
    return items?.map((item) => ({ item, text: plain(textOf(item)) }));
  }, [items, textOf, isSearching]);

  const matches = useMemo(() => {
    if (index === undefined) return items ?? [];
    const words = plain(search).split(/\s+/);
    return index.filter(({ text }) => words.every((word) => text.includes(word))).map(({ item }) => item);
  }, [items, index, search]);

  return { search, setSearch, matches };
}

function plain(text: string): string {
  return text.normalize('NFD').replace(ACCENTS, '').toLowerCase();
}
