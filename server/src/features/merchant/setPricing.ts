import type { Rate } from '@qris/core/rules/fee';
import type { Commit } from '../../db/database';
import type { MerchantRow } from '../../db/tables/people';
import { lockMerchant } from '../../db/withMerchantLock';
import { changeMerchant } from './changeMerchant';

type Pricing = { rate: Rate; withdrawalFee: number };

/** Applies from now on. Each earlier transaction keeps what it was charged. */
export async function setPricing(commit: Commit, merchantId: string, pricing: Pricing): Promise<MerchantRow> {
  await lockMerchant(commit, merchantId);
  return changeMerchant(commit, merchantId, {
    rateBasisPoints: pricing.rate.basisPoints,
    rateFreeUpTo: pricing.rate.freeUpTo,
    withdrawalFee: pricing.withdrawalFee,
  });
}
