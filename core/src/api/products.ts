import { z } from 'zod';
import { idParamsSchema, idSchema, pageQuerySchema, nameSchema, positiveRupiahSchema, textSchema } from './fields';
import type { Route } from './route';

export const MAX_PRODUCT_NAME_LENGTH = 80;
const MAX_SKU_LENGTH = 40;

const productSchema = z.object({
  id: idSchema,
  merchantId: idSchema,
  name: z.string(),
  price: z.int(),
  sku: z.string().nullable(),
  /** False once deleted. */
  active: z.boolean(),
  /** Grows with each change, so of two copies the higher is the newer. */
  version: z.int(),
});
export type Product = z.infer<typeof productSchema>;

export const productFieldsSchema = z.object({
  name: nameSchema(MAX_PRODUCT_NAME_LENGTH),
  price: positiveRupiahSchema,
  /** Empty, null or absent for none. Within a shop it is unique, whatever its case. */
  sku: textSchema(MAX_SKU_LENGTH).nullish(),
});
export type ProductFields = z.infer<typeof productFieldsSchema>;

const productRequestSchema = productFieldsSchema.extend({ id: idSchema });
export type ProductRequest = z.infer<typeof productRequestSchema>;

const productPageSchema = z.object({
  items: z.array(productSchema),
  nextCursor: z.string().nullable(),
  /** Store it with these items. As a later `cursor`, it gives only what has changed since. */
  resumeCursor: z.string(),
});
export type ProductPage = z.infer<typeof productPageSchema>;

export const listProductsRoute = {
  method: 'GET',
  url: '/products',
  config: { access: 'member' },
  schema: {
    summary: 'Products, in the order of their last change. After a cursor, deleted ones come too, as inactive.',
    querystring: pageQuerySchema,
    response: { 200: productPageSchema },
  },
} satisfies Route;

export const createProductRoute = {
  method: 'POST',
  url: '/products',
  config: { access: 'owner' },
  schema: { summary: 'Add a product', body: productRequestSchema, response: { 200: productSchema } },
} satisfies Route;

export const updateProductRoute = {
  method: 'PUT',
  url: '/products/:id',
  config: { access: 'owner' },
  schema: {
    summary: 'Change a product. Earlier sales keep its old name and price.',
    params: idParamsSchema,
    body: productFieldsSchema,
    response: { 200: productSchema },
  },
} satisfies Route;

export const deleteProductRoute = {
  method: 'DELETE',
  url: '/products/:id',
  config: { access: 'owner' },
  schema: {
    summary: 'Delete a product, which frees its SKU',
    params: idParamsSchema,
    response: { 200: productSchema },
  },
} satisfies Route;
