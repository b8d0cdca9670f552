import type { Commit } from '../../db/database';
import { readPin, refuseUntil } from './pins';

/** No money leaves in the day after a PIN reset. */
export async function refuseWhileMoneyHeld(commit: Commit, merchantId: string, now: Date): Promise<void> {
  const { moneyHeldUntil } = await readPin(commit, merchantId);
  refuseUntil('money_held', moneyHeldUntil, now);
}
