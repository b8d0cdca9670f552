import type { Topup } from '@qris/core/api/topups';
import { claimWhenFree } from '../../due-work/claims';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { followUpTopup } from './followUpTopup';
import { nextCallAllowedAt } from './schedule';
import { getTopup, readTopup } from './topups';

/** A top-up comes back pending only if the biller has just said so. */
export async function checkTopup(services: Services, owner: Member, id: string): Promise<Topup> {
  const before = await getTopup(services, owner, id);
  if (before.status !== 'pending') return before;

  const claimed = await claimWhenFree(services, 'topups', id);
  const result = claimed ? await followUpTopup(services, id) : 'unanswered';

  const topup = await getTopup(services, owner, id);
  if (topup.status !== 'pending' || result === 'answered') return topup;
  if (result === 'unanswered') throw new Refusal('provider_unreachable');
  const retryAt = nextCallAllowedAt(services, await readTopup(services.db, id));
  throw new Refusal('check_too_soon', { retryAt: retryAt.toISOString() });
}
