import { parseQris } from '@qris/core/rules/qris';
import type { MerchantRow } from '../../db/tables/people';

/** Forms of address, and of company, that banks put before or after a name. */
const TITLES = new Set(['BAPAK', 'BPK', 'IBU', 'SDR', 'SDRI', 'TN', 'NY', 'NN', 'PT', 'CV', 'UD']);

/**
 * Whether a bank's name for an account is the owner's or the business's. The business's is read from its QR code, which
 * the acquirer issued: the one in the profile can be edited to match anyone.
 */
export function isOwnName(accountName: string, merchant: Pick<MerchantRow, 'ownerName' | 'staticQrPayload'>): boolean {
  const sticker = parseQris(merchant.staticQrPayload ?? '');
  const ownNames = [merchant.ownerName, sticker.ok ? sticker.code.name : null];
  const wanted = plainForm(accountName);
  return wanted !== '' && ownNames.some((name) => name !== null && plainForm(name) === wanted);
}

/** Capitals and digits only, with no titles. */
function plainForm(name: string): string {
  const words = name
    .normalize('NFD')
    .toUpperCase()
    .split(/[\s.,]+/);
  const untitled = words.filter((word) => !TITLES.has(word));
  return untitled.join('').replace(/[^\p{L}\p{N}]/gu, '');
}
