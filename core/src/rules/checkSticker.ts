import { accountIdentifiers, parseQris, type QrisCode } from './qris';

export type StickerCheck =
  { verdict: 'ours' | 'ours_for_one_payment' | 'another'; code: QrisCode } | { verdict: 'unreadable' };

/** A thief can copy the name and even the NMID, so a code is ours only if every account in it is one of ours. */
export function checkSticker(scanned: string, ourPayload: string): StickerCheck {
  const reading = parseQris(scanned);
  if (!reading.ok) return { verdict: 'unreadable' };

  const { code } = reading;
  const ours = accountIdentifiers(ourPayload);
  if (!accountIdentifiers(scanned).every((account) => ours.includes(account))) return { verdict: 'another', code };
  return { verdict: code.kind === 'dynamic' ? 'ours_for_one_payment' : 'ours', code };
}
