import dayjs from 'dayjs';
import type { WithdrawalRow } from '../../db/tables/withdrawals';
import { followUpDue } from '../../due-work/claims';
import type { Services } from '../../services';
import { readMerchant } from '../merchant/merchant';
import type { Ending } from './endWithdrawal';
import { markProcessing, recordEnding, recordNoResult, recordRefusal } from './payoutResults';
import { hasEnded, toPayout } from './withdrawals';

/** Providers forget references in time, after which sending again could pay twice. */
const RESEND_HOURS = 24;

/** The one attempt whose refusal is final, since no earlier one can have paid. The withdrawal must be claimed. */
export async function sendFirstPayout(services: Services, withdrawal: WithdrawalRow): Promise<void> {
  const outcome = await services.gateway.sendPayout(toPayout(withdrawal));
  if (outcome.kind === 'refused') return recordRefusal(services, withdrawal, outcome.message);
  if (outcome.kind === 'succeeded' && outcome.value.state === 'completed') {
    return recordEnding(services, withdrawal, { status: 'completed' });
  }
  return recordNoResult(services, await markProcessing(services.db, withdrawal.id));
}

export function followUpDuePayouts(services: Services): Promise<boolean> {
  return followUpDue(services, 'withdrawals', (id) => followUpPayout(services, id));
}

async function followUpPayout(services: Services, id: string): Promise<void> {
  const withdrawal = await markProcessing(services.db, id);
  const ending = await askProvider(services, withdrawal);
  return ending ? recordEnding(services, withdrawal, ending) : recordNoResult(services, withdrawal);
}

/** Null while the result is unknown. */
async function askProvider(services: Services, withdrawal: WithdrawalRow): Promise<Ending | null> {
  const { clock, gateway } = services;
  if (dayjs(clock.now()).diff(withdrawal.createdAt, 'seconds') < gateway.secondsBeforePayoutQuery) return null;

  const answer = await gateway.queryPayout(toPayout(withdrawal));
  if (answer.kind !== 'succeeded' || answer.value.state === 'pending') return null;
  if (answer.value.state === 'completed') return { status: 'completed' };
  if (answer.value.state === 'failed') return { status: 'failed', failReason: answer.value.message };
  if (!(await maySendAgain(services, withdrawal))) return null;

  // Not found. An earlier attempt may yet arrive, so the reference stays the same, and a refusal proves nothing.
  const resent = await gateway.sendPayout(toPayout(withdrawal));
  return resent.kind === 'succeeded' && resent.value.state === 'completed' ? { status: 'completed' } : null;
}

/** Suspending a shop is how an operator stops a thief, so it holds back a payout that hasn't left. */
async function maySendAgain({ db, clock }: Services, withdrawal: WithdrawalRow): Promise<boolean> {
  if (hasEnded(withdrawal) || dayjs(clock.now()).diff(withdrawal.createdAt, 'hours') >= RESEND_HOURS) return false;
  const merchant = await readMerchant(db, withdrawal.merchantId);
  return merchant.status === 'active';
}
