import { parseRupiah } from '@qris/core/rules/rupiah';
import { z } from 'zod';

/** An amount as it is typed into a form, such as `2.500`. */
export const typedRupiahSchema = z.string().transform((text, context) => {
  const parsed = parseRupiah(text);
  if (parsed.ok) return parsed.amount;
  context.addIssue({ code: 'custom', message: parsed.problem });
  return z.NEVER;
});
