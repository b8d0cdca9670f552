import type { TopupRow } from '../../db/tables/topups';
import { withMerchantLock } from '../../db/withMerchantLock';
import { followUpDue, release } from '../../due-work/claims';
import type { PurchaseStatus } from '../../ports/BillerCatalog';
import type { Services } from '../../services';
import { endTopup } from './endTopup';
import { recordStatus } from './recordStatus';
import { nextCallAllowedAt, refundAt, releaseTopup } from './schedule';
import { readTopup, toPurchase } from './topups';

export function followUpDueTopups(services: Services): Promise<boolean> {
  return followUpDue(services, 'topups', (id) => followUpTopup(services, id));
}

/** Asks the biller about a claimed top-up, refunds it if its 24 hours are up, and releases it. */
export async function followUpTopup(services: Services, id: string): Promise<'answered' | 'unanswered' | 'too_soon'> {
  const { db, clock } = services;
  const topup = await readTopup(db, id);
  const allowedAt = nextCallAllowedAt(services, topup);
  if (clock.now() < allowedAt) {
    await release(db, 'topups', id, allowedAt);
    return 'too_soon';
  }

  const isLastPoll = clock.now() >= refundAt(topup);
  const status = topup.status === 'pending' ? await poll(services, topup, isLastPoll) : null;
  if (status) await recordStatus(services, topup, status);
  if (isLastPoll) await refundIfPending(services, topup);
  await releaseTopup(services, id);
  return status ? 'answered' : 'unanswered';
}

/** Null if the biller gives no answer. A refusal is none either: it may be of this call, and not of the purchase. */
async function poll({ db, clock, biller }: Services, topup: TopupRow, isLast: boolean): Promise<PurchaseStatus | null> {
  await db.updateTable('topups').set({ lastCalledAt: clock.now() }).where('id', '=', topup.id).execute();
  const checked = await biller.checkPurchase(toPurchase(topup));
  if (checked.kind !== 'succeeded') return null;
  if (checked.value.state !== 'not_found') return checked.value;
  if (isLast) return null;

  const resent = await biller.purchase(toPurchase(topup));
  return resent.kind === 'succeeded' ? resent.value : null;
}

function refundIfPending({ db, clock }: Services, topup: TopupRow): Promise<void> {
  return withMerchantLock(db, topup.merchantId, async (commit) => {
    const current = await readTopup(commit, topup.id);
    if (current.status === 'pending') await endTopup(commit, current, { status: 'failed' }, clock.now());
  });
}
