import type { TopupProduct } from '@qris/core/api/topups';
import type { JSONColumnType } from 'kysely';

export type ListedProduct = TopupProduct & { cutOff?: { fromMinute: number; untilMinute: number } };

/** It has one row. `prepaid` is null until the first reading. */
export type DigiflazzPricesTable = {
  isOnlyRow: true;
  prepaid: JSONColumnType<ListedProduct[] | null, string | undefined>;
  bills: JSONColumnType<ListedProduct[]>;
  readings: number;
  nextReadingAt: Date;
};
