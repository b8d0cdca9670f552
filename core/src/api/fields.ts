import { z } from 'zod';
import { normalizePhone } from '../rules/phone';
import { MAX_RUPIAH, parseRupiah } from '../rules/rupiah';

/** What can be wrong with a typed value. Schemas give these as their messages, and the app translates them. */
export const fieldProblems = {
  required: 'is required',
  too_long: 'is too long',
  unprintable: 'holds a character that cannot be stored',
  not_a_phone: 'must be an Indonesian mobile number, such as 081234567890',
  not_an_email: 'must be an email address',
  not_an_id_number: 'must be the 16-digit NIK on an identity card',
  not_a_tax_id: 'must be an NPWP of 15 or 16 digits',
  not_a_postal_code: 'must be 5 digits',
  not_a_category: 'must be one of the listed category codes',
  consent_required: 'must be given',
  not_six_digits: 'must be 6 digits',
  easy_pin: 'must not be all one digit, or digits in a run',
  not_a_date: 'must be a day between 2000 and 2099',
  not_a_count: 'must be a whole number, 1 or more',
  count_too_large: 'is too large',
  reusable_only: 'is only for a reusable invoice',
  not_a_bank: 'must be the 3-digit code of an Indonesian bank',
  not_an_account_number: 'must be 5 to 34 digits',
  not_whole_rupiah: 'must be a whole number of rupiah',
  amount_too_small: 'is too small',
  amount_too_large: 'has more than 13 digits',
  not_a_serial: "must be the 12 letters and digits on a soundbox's label",
  not_a_reference: 'must be at least the last 4 letters or digits of a reference',
} as const;
export type FieldProblem = keyof typeof fieldProblems;

export function isFieldProblem(message: string): message is FieldProblem {
  return Object.keys(fieldProblems).includes(message);
}

/** Names a problem in a schema, so that a misspelt one fails to compile. */
export function problem(name: FieldProblem): { error: FieldProblem } {
  return { error: name };
}

/** Lower case, as PostgreSQL gives it back, so that ids compare equal as text. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timeSchema = z.iso.datetime({ offset: true });
export const daySchema = z.iso.date();
export const emptySchema = z.object({});
export const languageSchema = z.enum(['id', 'en']);

/** For a list that is paged by a number. */
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});

export type List<Item> = { items: Item[]; nextCursor: string | null };

/** One page of a list. `nextCursor` is null on the last. */
export function listOf<Item>(item: z.ZodType<Item, Item>): z.ZodType<List<Item>, List<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const rupiahSchema = z
  .int(problem('not_whole_rupiah'))
  .min(0, problem('amount_too_small'))
  .max(MAX_RUPIAH, problem('amount_too_large'));
export const positiveRupiahSchema = rupiahSchema.min(1, problem('amount_too_small'));

/** An amount as it is typed into a form, such as `2.500`. */
export const typedRupiahSchema = z.string().transform((text, context) => {
  const parsed = parseRupiah(text);
  if (parsed.ok) return parsed.amount;
  context.addIssue({ code: 'custom', message: parsed.problem });
  return z.NEVER;
});

/** Takes a number as people write it, and gives `+628…`. */
export const phoneSchema = z
  .string()
  .max(40, problem('not_a_phone'))
  .transform((text, context) => {
    const phone = normalizePhone(text);
    if (phone === null) {
      context.addIssue({ code: 'custom', message: problem('not_a_phone').error });
      return z.NEVER;
    }
    return phone;
  });

// Control characters other than tabs and line breaks, and halves of surrogate pairs.
const UNPRINTABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

/** Trimmed text, which may be empty. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, problem('too_long'))
    .refine((text) => !UNPRINTABLE.test(text), problem('unprintable'));
}

export function requiredTextSchema(maxLength: number): z.ZodString {
  return textSchema(maxLength).min(1, problem('required'));
}

/** Required, and on one line: a pasted line break or a run of spaces becomes one space. */
export function nameSchema(maxLength: number): z.ZodString {
  return requiredTextSchema(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

export function isEmail(text: string): boolean {
  return z.regexes.email.test(text);
}

/** One address, or empty. */
export const emailSchema = textSchema(254).refine((text) => text === '' || isEmail(text), problem('not_an_email'));
