import type { Merchant } from '@qris/core/api/merchant';
import { parseQris } from '@qris/core/rules/qris';

export type Payee = { name: string; nmid: string | null };

/**
 * Who the payer's app will say is being paid. Payers compare that with what they see beside the code, so it comes from
 * the payload, whose name is the acquirer's and can differ from the shop's profile.
 */
export function payeeOf(payload: string, merchant: Merchant): Payee {
  const reading = parseQris(payload);
  if (!reading.ok) return { name: merchant.businessName, nmid: merchant.nmid };
  return { name: reading.code.name, nmid: reading.code.nmid ?? merchant.nmid };
}
