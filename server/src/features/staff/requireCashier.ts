import type { Commit } from '../../db/database';
import { Refusal } from '../../Refusal';
import type { Member } from '../../sessions/sessions';

/** A cashier who has since been removed will do, because a sale can wait long on a phone. */
export async function requireCashier(commit: Commit, caller: Member, uid: string): Promise<string> {
  if (uid === caller.uid) return uid;
  const cashier = await commit
    .selectFrom('members')
    .select('uid')
    .where('merchantId', '=', caller.merchantId)
    .where('uid', '=', uid)
    .executeTakeFirstOrThrow(() => new Refusal('unknown_cashier'));
  return cashier.uid;
}
