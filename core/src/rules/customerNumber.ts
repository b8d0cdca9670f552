import { withoutSeparators } from './identity';
import { normalizePhone } from './phone';

export const TOPUP_CATEGORIES = ['credit', 'data', 'electricity', 'bills'] as const;
export type TopupCategory = (typeof TOPUP_CATEGORIES)[number];

export function takesPhoneNumber(category: TopupCategory): boolean {
  return category === 'credit' || category === 'data';
}

/** The number as billers want it: `08…` for a phone, and bare digits otherwise. Null if it can't be one. */
export function normalizeCustomerNumber(category: TopupCategory, typed: string): string | null {
  if (takesPhoneNumber(category)) return normalizePhone(typed)?.replace('+62', '0') ?? null;

  const digits = withoutSeparators(typed);
  // PLN takes a meter's number, of 11 digits, or a customer's id, of 12.
  const pattern = category === 'electricity' ? /^\d{11,12}$/ : /^\d{4,25}$/;
  return pattern.test(digits) ? digits : null;
}
