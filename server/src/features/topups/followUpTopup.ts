import dayjs from 'dayjs';
import type { TopupRow } from '../../db/tables/topups';
import { withMerchantLock } from '../../db/withMerchantLock';
import { followUpDue } from '../../due-work/claims';
import type { PurchaseStatus } from '../../ports/BillerCatalog';
import type { Services } from '../../services';
import { openCase } from '../cases/openCase';
import { readMerchant } from '../merchant/merchant';
import { endTopup } from './endTopup';
import { recordStatus } from './recordStatus';
import { nextCallAllowedAt, refundAt, releaseTopup } from './schedule';
import { readTopup, toPurchase } from './topups';

/** A biller that has forgotten a reference may take a question about it for a new purchase, as from an old backup. */
const DAYS_REFERENCE_IS_REMEMBERED = 60;

export function followUpDueTopups(services: Services): Promise<boolean> {
  return followUpDue(services, 'topups', (id) => followUpTopup(services, id));
}

/** Asks the biller about a claimed top-up, refunds it if its 24 hours are up, and releases it. */
export async function followUpTopup(services: Services, id: string): Promise<'answered' | 'unanswered' | 'too_soon'> {
  const { db, clock } = services;
  const topup = await readTopup(db, id);
  if (clock.now() < nextCallAllowedAt(services, topup)) {
    await releaseTopup(services, id);
    return 'too_soon';
  }

  const isLastPoll = clock.now() >= refundAt(topup);
  const isRemembered = dayjs(clock.now()).diff(topup.createdAt, 'days') < DAYS_REFERENCE_IS_REMEMBERED;
  const status = topup.status === 'pending' && isRemembered ? await poll(services, topup, isLastPoll) : null;
  if (status) await recordStatus(services, topup, status);
  if (isLastPoll) await refundIfPending(services, topup);
  await releaseTopup(services, id);
  return status ? 'answered' : 'unanswered';
}

/** Makes one call. Null if it gets no answer, or a refusal, which may be of this call and not of the purchase. */
async function poll({ db, clock, biller }: Services, topup: TopupRow, isLast: boolean): Promise<PurchaseStatus | null> {
  // Suspending a shop is how an operator stops a thief, so nothing is sent again for a suspended one.
  const mayResend = !isLast && (await readMerchant(db, topup.merchantId)).status === 'active';
  const resend = topup.needsResending && mayResend;
  const update = db.updateTable('topups').where('id', '=', topup.id);
  await update.set({ lastCalledAt: clock.now(), needsResending: false }).execute();

  const outcome = resend ? await biller.purchase(toPurchase(topup)) : await biller.checkPurchase(toPurchase(topup));
  if (outcome.kind !== 'succeeded') return null;
  // Paying a bill again can fail because the first payment has settled it.
  if (resend && topup.billId !== null && outcome.value.state === 'failed') return null;
  if (outcome.value.state !== 'not_found') return outcome.value;

  await update.set({ needsResending: mayResend }).execute();
  return { state: 'pending' };
}

/** It may have been delivered all the same, and its report lost, so the operator is asked to find out. */
function refundIfPending({ db, clock }: Services, topup: TopupRow): Promise<void> {
  return withMerchantLock(db, topup.merchantId, async (commit) => {
    const current = await readTopup(commit, topup.id);
    if (current.status !== 'pending') return;
    await endTopup(commit, current, { status: 'failed' }, clock.now());

    const about = { subject: topup.id, merchantId: topup.merchantId, details: { topupId: topup.id } };
    await openCase(commit, { kind: 'topup_unconfirmed', ...about }, clock.now());
  });
}
