import type { Commit } from '../../db/database';
import type { MerchantRow } from '../../db/tables/people';
import { Refusal } from '../../Refusal';
import { requireActive } from '../merchant/merchant';
import { readPin, refuseUntil } from '../pin/pins';

/** The shop is active, its PIN wasn't just reset, and it has the money. The commit must hold the merchant's lock. */
export async function requireMoneyMayLeave(
  commit: Commit,
  merchant: MerchantRow,
  amount: number,
  now: Date,
): Promise<void> {
  requireActive(merchant);
  const { moneyHeldUntil } = await readPin(commit, merchant.id);
  refuseUntil('money_held', moneyHeldUntil, now);
  if (amount > merchant.balance) throw new Refusal('insufficient_balance', { shortfall: amount - merchant.balance });
}
