import { requiredTextSchema, rupiahSchema } from '@qris/core/api/fields';
import type { TopupProduct } from '@qris/core/api/topups';
import { takesPhoneNumber, type TopupCategory } from '@qris/core/rules/customerNumber';
import { jakartaDay, startOfJakartaDay } from '@qris/core/rules/jakartaTime';
import { MOBILE_OPERATORS } from '@qris/core/rules/mobileOperators';
import { MAX_RUPIAH } from '@qris/core/rules/rupiah';
import dayjs from 'dayjs';
import { z } from 'zod';
import type { ListedProduct } from '../../db/tables/digiflazzPrices';
import { providerWordsSchema } from '../providerWords';

/** As much as a request to buy can name. */
const MAX_CODE_LENGTH = 64;
const SMALLEST_MARGIN = 1_000;
const PRICE_STEP = 1_000;

const categories = new Map<string, TopupCategory>([
  ['pulsa', 'credit'],
  ['data', 'data'],
  ['pln', 'electricity'],
]);

/** Documented as text, and sent as a number. */
export const countSchema = z.union([
  rupiahSchema,
  z
    .string()
    .regex(/^\d{1,13}$/)
    .transform(Number),
]);

/** `23:45`, as minutes into the day. Anything else is taken for no cut-off. */
const minuteOfDaySchema = z
  .string()
  .regex(/^\d\d?:\d\d?$/)
  .transform((time) => time.split(':').reduce((minutes, part) => minutes * 60 + Number(part), 0))
  .catch(0);

const rowSchema = z.object({
  buyer_sku_code: requiredTextSchema(MAX_CODE_LENGTH),
  product_name: providerWordsSchema,
  brand: providerWordsSchema,
  buyer_product_status: z.boolean(),
  seller_product_status: z.boolean(),
});

const prepaidRowSchema = rowSchema.extend({
  category: z.string(),
  price: countSchema.pipe(z.int().positive()),
  unlimited_stock: z.boolean(),
  stock: countSchema,
  start_cut_off: minuteOfDaySchema,
  end_cut_off: minuteOfDaySchema,
});

/** Null for a row that can't be read, or a product that the app doesn't sell, such as a game voucher. */
export function readPrepaidRow(unread: unknown): ListedProduct | null {
  const row = prepaidRowSchema.safeParse(unread).data;
  const category = row && categories.get(row.category.toLowerCase());
  if (!row || !category) return null;

  const brand = takesPhoneNumber(category)
    ? MOBILE_OPERATORS.find((name) => name.toLowerCase() === row.brand.toLowerCase())
    : row.brand;
  if (brand === undefined) return null;

  return {
    code: row.buyer_sku_code,
    category,
    name: row.product_name,
    brand,
    cost: row.price,
    suggested: Math.min(Math.ceil((row.price + SMALLEST_MARGIN) / PRICE_STEP) * PRICE_STEP, MAX_RUPIAH),
    available: row.buyer_product_status && row.seller_product_status && (row.unlimited_stock || row.stock > 0),
    cutOff: { fromMinute: row.start_cut_off, untilMinute: row.end_cut_off },
  };
}

export function readBillRow(unread: unknown): ListedProduct | null {
  const row = rowSchema.safeParse(unread).data;
  if (!row) return null;

  const available = row.buyer_product_status && row.seller_product_status;
  return {
    code: row.buyer_sku_code,
    category: 'bills',
    name: row.product_name,
    brand: row.brand,
    cost: null,
    suggested: null,
    available,
  };
}

/** Marks as unavailable those whose seller is in its daily cut-off, which is in Jakarta time and may cross midnight. */
export function productsAt(listed: ListedProduct[], now: Date): TopupProduct[] {
  const minute = dayjs(now).diff(startOfJakartaDay(jakartaDay(now)), 'minute');
  return listed.map(({ cutOff, ...product }) => {
    if (!cutOff) return product;
    const hasBegun = minute >= cutOff.fromMinute;
    const hasNotEnded = minute < cutOff.untilMinute;
    const isCutOff = cutOff.fromMinute > cutOff.untilMinute ? hasBegun || hasNotEnded : hasBegun && hasNotEnded;
    return { ...product, available: product.available && !isCutOff };
  });
}
