import { z } from 'zod';
import { TOPUP_CATEGORIES } from '../rules/customerNumber';
import {
  idParamsSchema,
  idSchema,
  listOf,
  pageQuerySchema,
  requiredTextSchema,
  rupiahSchema,
  timeSchema,
} from './fields';
import type { Route } from './route';

const categorySchema = z.enum(TOPUP_CATEGORIES);
/** As typed. The server reads it with `normalizeCustomerNumber`. */
const customerNumberSchema = requiredTextSchema(60);
const productCodeSchema = requiredTextSchema(64);

const topupProductSchema = z.object({
  code: z.string(),
  category: categorySchema,
  name: z.string(),
  /** For phone credit and data, one of `MOBILE_OPERATORS`. Otherwise the biller, such as PLN. */
  brand: z.string(),
  /** Both are null for a bill, which has to be looked up. */
  cost: z.int().nullable(),
  suggested: z.int().nullable(),
  /** False while it is out of stock or its biller is closed. */
  available: z.boolean(),
});
export type TopupProduct = z.infer<typeof topupProductSchema>;

const meterSchema = z.object({ customerName: z.string(), tariff: z.string().nullable() });
export type Meter = z.infer<typeof meterSchema>;

const billSchema = z.object({
  /** Pays this bill, once, on the Jakarta day of the look-up. */
  id: idSchema,
  customerName: z.string(),
  period: z.string().nullable(),
  /** What the customer owes the biller, before any fee. */
  amount: z.int(),
  cost: z.int(),
  suggested: z.int(),
});
export type Bill = z.infer<typeof billSchema>;

const billRequestSchema = z.object({ productCode: productCodeSchema, customerNumber: customerNumberSchema });
export type BillRequest = z.infer<typeof billRequestSchema>;

const topupRequestSchema = billRequestSchema.extend({
  id: idSchema,
  /** As it was shown. If it has changed since, the purchase is refused. */
  cost: rupiahSchema,
  sellPrice: rupiahSchema,
  billId: idSchema.optional(),
  /** True once the owner has agreed to buy the same product for the same number again today. */
  repeat: z.boolean().optional(),
  /** From `POST /pin/verifier`. */
  pinVerifier: z.string().max(200),
});
export type TopupRequest = z.infer<typeof topupRequestSchema>;

const topupSchema = z.object({
  id: idSchema,
  merchantId: idSchema,
  productCode: z.string(),
  productName: z.string(),
  category: categorySchema,
  customerNumber: z.string(),
  /** A bill's name and period. */
  customerName: z.string().nullable(),
  period: z.string().nullable(),
  cost: z.int(),
  sellPrice: z.int(),
  status: z.enum(['pending', 'success', 'failed']),
  /** Whole, as the biller gave it. For prepaid electricity it is usually `token/name/tariff/power/kWh`. */
  serialOrToken: z.string().nullable(),
  /** The biller's own words. Null on a failed top-up means that it was still pending after 24 hours. */
  failReason: z.string().nullable(),
  /** What the biller knows it by. */
  reference: z.string(),
  createdAt: timeSchema,
});
export type Topup = z.infer<typeof topupSchema>;

export const listTopupProductsRoute = {
  method: 'GET',
  url: '/topups/products',
  config: { access: 'owner' },
  schema: {
    summary: "A category's products, of one brand if given, cheapest first, in one page",
    querystring: z.object({ category: categorySchema, brand: requiredTextSchema(64).optional() }),
    response: { 200: listOf(topupProductSchema) },
  },
} satisfies Route;

export const lookUpMeterRoute = {
  method: 'POST',
  url: '/topups/meters',
  config: { access: 'owner' },
  schema: {
    summary: 'Whose prepaid electricity meter a number is',
    body: z.object({ customerNumber: customerNumberSchema }),
    response: { 200: meterSchema },
  },
} satisfies Route;

export const lookUpBillRoute = {
  method: 'POST',
  url: '/topups/bills',
  config: { access: 'owner' },
  schema: { summary: 'Look a bill up, before paying it', body: billRequestSchema, response: { 200: billSchema } },
} satisfies Route;

export const buyTopupRoute = {
  method: 'POST',
  url: '/topups',
  config: { access: 'owner' },
  schema: {
    summary: 'Buy a top-up or pay a bill, from the balance. If the biller refuses, it comes back failed and refunded.',
    body: topupRequestSchema,
    response: { 200: topupSchema },
  },
} satisfies Route;

export const listTopupsRoute = {
  method: 'GET',
  url: '/topups',
  config: { access: 'owner' },
  schema: { summary: 'Top-ups, newest first', querystring: pageQuerySchema, response: { 200: listOf(topupSchema) } },
} satisfies Route;

export const getTopupRoute = {
  method: 'GET',
  url: '/topups/:id',
  config: { access: 'owner' },
  schema: { summary: 'A top-up as it stands', params: idParamsSchema, response: { 200: topupSchema } },
} satisfies Route;

export const checkTopupRoute = {
  method: 'POST',
  url: '/topups/:id/check',
  config: { access: 'owner' },
  schema: {
    summary: 'Ask the biller about a top-up now. Refused with check_too_soon or provider_unreachable.',
    params: idParamsSchema,
    response: { 200: topupSchema },
  },
} satisfies Route;
