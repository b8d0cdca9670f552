import { positiveRupiahSchema, requiredTextSchema } from '@qris/core/api/fields';
import { z } from 'zod';

const JAKARTA = { offset: '+07:00', milliseconds: 7 * 60 * 60_000 };

/** `2025-03-01T10:15:00+07:00`, since some providers take no other zone. */
export function snapTime(time: Date): string {
  return new Date(time.getTime() + JAKARTA.milliseconds).toISOString().replace(/\.\d+Z$/, JAKARTA.offset);
}

export function snapAmount(rupiah: number): { value: string; currency: 'IDR' } {
  return { value: `${rupiah}.00`, currency: 'IDR' };
}

/** Whole rupiah only. An amount with cents is left for an operator, and never rounded. */
export const amountSchema = z
  .object({ value: z.string().regex(/^\d+(\.00?)?$/), currency: z.literal('IDR') })
  .transform(({ value }) => Number(value))
  .pipe(positiveRupiahSchema);

export const referenceSchema = requiredTextSchema(64);

/** A detail that is missing or unusable is null, and never costs a shop its payment. */
export const detailSchema = referenceSchema.nullable().catch(null);

/** Likewise for a time. One with no zone is Jakarta's. */
export const timeDetailSchema = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ local: true }).transform((time) => time + JAKARTA.offset)])
  .transform((time) => new Date(time))
  .nullable()
  .catch(null);

/** In the order of their codes, from `00`. The last two are Midtrans's additions. */
const STATUSES = [
  'success',
  'initiated',
  'paying',
  'pending',
  'refunded',
  'cancelled',
  'failed',
  'not_found',
  'expired',
  'rejected',
] as const;

/** Reads a `latestTransactionStatus` as its name. */
export const statusSchema = z
  .string()
  .regex(/^\d\d$/)
  .transform((code) => STATUSES[Number(code)])
  .pipe(z.enum(STATUSES));
