import type { Rate } from '@qris/core/rules/fee';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { z } from 'zod';
import type { MerchantRow } from '../../db/tables/people';

const BASIS_POINTS_IN_PERCENT = 100;
/** Well above Bank Indonesia's highest rate, and low enough to catch 0.3 typed as 3 or 30. */
const MAX_PERCENT = 2;

/** Takes `0.7`, `0,7` or `0.7%`, and gives basis points. */
export const typedPercentSchema = z
  .string()
  .overwrite((text) => text.trim().replace(/ ?%$/, '').replace(',', '.'))
  .regex(/^(\d+|\d*\.\d{1,2})$/, 'Enter a percentage with up to two decimals, such as 0.7')
  .transform(Number)
  .refine((percent) => percent <= MAX_PERCENT, `A rate can be at most ${MAX_PERCENT}%`)
  .transform((percent) => Math.round(percent * BASIS_POINTS_IN_PERCENT));

export function toPercent(basisPoints: number): string {
  return String(basisPoints / BASIS_POINTS_IN_PERCENT);
}

export function describeRate({ basisPoints, freeUpTo }: Rate): string {
  const percent = `${toPercent(basisPoints)}%`;
  return freeUpTo > 0 && basisPoints > 0 ? `${percent}, free up to ${formatRupiah(freeUpTo)}` : percent;
}

export function describePricing({ rateBasisPoints, rateFreeUpTo, withdrawalFee }: MerchantRow): string {
  const rate = describeRate({ basisPoints: rateBasisPoints, freeUpTo: rateFreeUpTo });
  return `${rate}, withdrawal fee ${formatRupiah(withdrawalFee)}`;
}
