import type { Merchant } from '@qris/core/api/merchant';
import type { Correction } from '@qris/core/api/onboarding';
import { isDeepStrictEqual } from 'node:util';
import type { MerchantRow } from '../../db/tables/people';
import { withMerchantLock } from '../../db/withMerchantLock';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { changeMerchant, type MerchantChange } from '../merchant/changeMerchant';
import { encryptNumber } from '../merchant/identity';
import { toMerchant } from '../merchant/merchant';
import { profileChange } from '../merchant/updateProfile';
import { requirePartnerProgram } from './requirePartnerProgram';

/** Only an application that was sent back can change, so an operator always approves the identity that they read. */
export async function correctApplication(services: Services, owner: Member, correction: Correction): Promise<Merchant> {
  const { db, clock, settings } = services;
  const change = await toChange(services, owner.merchantId, correction);

  const corrected = await withMerchantLock(db, owner.merchantId, async (commit, merchant) => {
    const wasSentBack = merchant.status === 'pending_review' && merchant.statusReason !== null;
    if (wasSentBack) {
      return changeMerchant(commit, merchant.id, { ...change, statusReason: null, reviewRequestedAt: clock.now() });
    }
    if (changesNothing(settings.secret, merchant, change)) return merchant; // A retry, after a lost reply.
    throw new Refusal('application_not_sent_back');
  });
  return toMerchant(settings.secret, corrected, owner.role);
}

async function toChange({ db, settings }: Services, id: string, correction: Correction): Promise<MerchantChange> {
  const { ownerName, idNumber } = correction;
  const partnerProgram = await requirePartnerProgram(db, correction.partnerProgram);
  const change = { ...profileChange(settings.secret, id, correction), ownerName, partnerProgram };
  return idNumber ? { ...change, encryptedIdNumber: encryptNumber(settings.secret, id, idNumber) } : change;
}

/**
 * Compares only what the owner is shown. Comparing the whole ID number would let whoever holds the phone test guesses
 * at it, and that number resets the PIN.
 */
function changesNothing(secret: string, merchant: MerchantRow, change: MerchantChange): boolean {
  const changed = { ...merchant, ...change };
  return isDeepStrictEqual(toMerchant(secret, merchant, 'owner'), toMerchant(secret, changed, 'owner'));
}
