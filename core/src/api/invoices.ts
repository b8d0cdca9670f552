import { z } from 'zod';
import { MAX_LINES, MAX_QUANTITY, subtotalOf } from '../rules/cart';
import { RECURRENCES } from '../rules/recurrence';
import { MAX_RUPIAH } from '../rules/rupiah';
import {
  daySchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  languageSchema,
  listOf,
  pageQuerySchema,
  nameSchema,
  problem,
  rupiahSchema,
  textSchema,
  timeSchema,
} from './fields';
import type { Route } from './route';
import { transactionSchema } from './transactions';

const MAX_INVOICE_TEXT_LENGTH = 100;
const MAX_CONTACT_LENGTH = 254;
/** Invoices and receipts together, for each shop and Jakarta day. */
export const MAX_INVOICE_MAILS_A_DAY = 200;
const MAX_USES = 1_000_000;

const INVOICE_STATUSES = ['draft', 'open', 'paid', 'inactive', 'expired'] as const;

const typeSchema = z.enum(['one_time', 'reusable']);
const dueDateSchema = daySchema.regex(/^20/, problem('not_a_date'));

function countSchema(max: number): z.ZodInt {
  return z.int(problem('not_a_count')).min(1, problem('not_a_count')).max(max, problem('count_too_large'));
}

const lineSchema = z.object({
  desc: nameSchema(MAX_INVOICE_TEXT_LENGTH),
  qty: countSchema(MAX_QUANTITY),
  price: rupiahSchema,
});
export type InvoiceLine = z.infer<typeof lineSchema>;

export const invoiceFieldsSchema = z
  .object({
    /** `open` publishes it. */
    status: z.enum(['draft', 'open']),
    type: typeSchema,
    title: nameSchema(MAX_INVOICE_TEXT_LENGTH),
    lines: z
      .array(lineSchema)
      .min(1, problem('required'))
      .max(MAX_LINES, problem('too_long'))
      .refine((lines) => subtotalOf(lines) > 0, problem('amount_too_small'))
      .refine((lines) => subtotalOf(lines) <= MAX_RUPIAH, problem('amount_too_large')),
    dueDate: dueDateSchema.nullish(),
    recurrence: z.enum(RECURRENCES),
    maxUses: countSchema(MAX_USES).nullish(),
    customerName: textSchema(MAX_INVOICE_TEXT_LENGTH).nullish(),
    /** Any text. If it is an email address, the invoice and its receipts are mailed there, in `language`. */
    customerContact: textSchema(MAX_CONTACT_LENGTH).nullish(),
    language: languageSchema.optional(),
  })
  .refine(({ type, recurrence }) => type === 'reusable' || recurrence === 'none', {
    path: ['recurrence'],
    ...problem('reusable_only'),
  })
  .refine(({ type, maxUses }) => type === 'reusable' || !maxUses, { path: ['maxUses'], ...problem('reusable_only') })
  .refine(({ recurrence, dueDate }) => recurrence === 'none' || Boolean(dueDate), {
    path: ['dueDate'],
    ...problem('required'),
  });
export type InvoiceFields = z.infer<typeof invoiceFieldsSchema>;

const invoiceRequestSchema = invoiceFieldsSchema.safeExtend({ id: idSchema });
export type InvoiceRequest = z.infer<typeof invoiceRequestSchema>;

const invoiceSchema = z.object({
  id: idSchema,
  merchantId: idSchema,
  /** Such as `INV-0001`. */
  number: z.string(),
  type: typeSchema,
  title: z.string(),
  lines: z.array(lineSchema),
  total: z.int(),
  /** With a recurrence, each payment moves it on by one period from `firstDueDate`. */
  dueDate: daySchema.nullable(),
  firstDueDate: daySchema.nullable(),
  recurrence: z.enum(RECURRENCES),
  /** Above 0 when an open, reusable invoice is overdue. The period that is due is number `usesCount + 1`. */
  periodsBehind: z.int(),
  maxUses: z.int().nullable(),
  usesCount: z.int(),
  customerName: z.string().nullable(),
  customerContact: z.string().nullable(),
  /** Whether publishing it mailed the customer. Null for a draft, and when the contact is not an email address. */
  mailStatus: z.enum(['queued', 'over_limit']).nullable(),
  /** Null for a draft. */
  link: z.string().nullable(),
  status: z.enum(INVOICE_STATUSES),
  createdAt: timeSchema,
});
export type Invoice = z.infer<typeof invoiceSchema>;

const invoiceFilterSchema = pageQuerySchema.extend({ status: z.enum(INVOICE_STATUSES).optional() });
export type InvoiceFilter = z.infer<typeof invoiceFilterSchema>;

export const listInvoicesRoute = {
  method: 'GET',
  url: '/invoices',
  config: { access: 'owner' },
  schema: {
    summary: 'Invoices, newest first',
    querystring: invoiceFilterSchema,
    response: { 200: listOf(invoiceSchema) },
  },
} satisfies Route;

export const createInvoiceRoute = {
  method: 'POST',
  url: '/invoices',
  config: { access: 'owner' },
  schema: {
    summary: 'Make an invoice, as a draft or published',
    body: invoiceRequestSchema,
    response: { 200: invoiceSchema },
  },
} satisfies Route;

export const getInvoiceRoute = {
  method: 'GET',
  url: '/invoices/:id',
  config: { access: 'owner' },
  schema: { summary: 'An invoice as it stands', params: idParamsSchema, response: { 200: invoiceSchema } },
} satisfies Route;

export const listInvoicePaymentsRoute = {
  method: 'GET',
  url: '/invoices/:id/payments',
  config: { access: 'owner' },
  schema: {
    summary: 'The money that arrived for an invoice, newest first',
    params: idParamsSchema,
    querystring: pageQuerySchema,
    response: { 200: listOf(transactionSchema) },
  },
} satisfies Route;

export const editInvoiceRoute = {
  method: 'PUT',
  url: '/invoices/:id',
  config: { access: 'owner' },
  schema: {
    summary: 'Edit a draft, and publish it if its status is open',
    params: idParamsSchema,
    body: invoiceFieldsSchema,
    response: { 200: invoiceSchema },
  },
} satisfies Route;

export const deleteInvoiceRoute = {
  method: 'DELETE',
  url: '/invoices/:id',
  config: { access: 'owner' },
  schema: {
    summary: 'Delete a draft. Its number is not used again.',
    params: idParamsSchema,
    response: { 200: emptySchema },
  },
} satisfies Route;

export const publishInvoiceRoute = {
  method: 'POST',
  url: '/invoices/:id/publish',
  config: { access: 'owner' },
  schema: {
    summary: 'Publish a draft, which gives it its link',
    params: idParamsSchema,
    response: { 200: invoiceSchema },
  },
} satisfies Route;

export const deactivateInvoiceRoute = {
  method: 'POST',
  url: '/invoices/:id/deactivate',
  config: { access: 'owner' },
  schema: {
    summary: 'Close an invoice for good, and cancel its codes. One that is paid stays paid.',
    params: idParamsSchema,
    response: { 200: invoiceSchema },
  },
} satisfies Route;

export const extendInvoiceRoute = {
  method: 'POST',
  url: '/invoices/:id/extend',
  config: { access: 'owner' },
  schema: {
    summary: 'Set a new due date on an invoice with no recurrence. An expired one opens again, with the same link.',
    params: idParamsSchema,
    body: z.object({ dueDate: dueDateSchema }),
    response: { 200: invoiceSchema },
  },
} satisfies Route;
