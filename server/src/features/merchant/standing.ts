import type { Commit } from '../../db/database';
import type { MerchantRow } from '../../db/tables/people';
import { lockMerchant } from '../../db/withMerchantLock';
import { Refusal } from '../../Refusal';
import { changeMerchant } from './changeMerchant';
import { requireActive } from './merchant';

/** Payments to the shop's sticker are still credited, since that money has arrived. */
export async function suspendMerchant(commit: Commit, merchantId: string, reason: string): Promise<MerchantRow> {
  requireActive(await lockMerchant(commit, merchantId));
  return changeMerchant(commit, merchantId, { status: 'suspended', statusReason: reason });
}

export async function restoreMerchant(commit: Commit, merchantId: string): Promise<MerchantRow> {
  const { status } = await lockMerchant(commit, merchantId);
  if (status !== 'suspended') throw new Refusal('invalid_request', { message: 'This shop is not suspended' });
  return changeMerchant(commit, merchantId, { status: 'active', statusReason: null });
}
