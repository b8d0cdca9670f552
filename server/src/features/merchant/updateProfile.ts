import type { Merchant, Profile } from '@qris/core/api/merchant';
import { withMerchantLock } from '../../db/withMerchantLock';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { changeMerchant, type MerchantChange } from './changeMerchant';
import { encryptNumber } from './identity';
import { toMerchant } from './merchant';

/** The static payload is the acquirer's, and stays as it is, so printed stickers go on working. */
export async function updateProfile({ db, settings }: Services, owner: Member, profile: Profile): Promise<Merchant> {
  const change = profileChange(settings.secret, owner.merchantId, profile);
  const merchant = await withMerchantLock(db, owner.merchantId, (commit, { id, status, statusReason }) => {
    const awaitsReview = status === 'pending_review' && statusReason === null;
    if (awaitsReview) throw new Refusal('application_not_sent_back');
    return changeMerchant(commit, id, change);
  });
  return toMerchant(settings.secret, merchant, owner.role);
}

export function profileChange(secret: string, merchantId: string, profile: Profile): MerchantChange {
  const { businessName, category, city, postalCode, taxId } = profile;
  const change = { businessName, category, city, postalCode };
  if (taxId === null) return { ...change, encryptedTaxId: null };
  return taxId ? { ...change, encryptedTaxId: encryptNumber(secret, merchantId, taxId) } : change;
}
