import dayjs from 'dayjs';
import type { Database } from '../../db/database';
import type { WithdrawalRow } from '../../db/tables/withdrawals';
import { withMerchantLock } from '../../db/withMerchantLock';
import { backOff } from '../../due-work/backOff';
import { followUpDue, release } from '../../due-work/claims';
import type { Payout } from '../../ports/PaymentGateway';
import type { Services } from '../../services';
import { closeSettledCase } from '../cases/closeSettledCase';
import { openCase } from '../cases/openCase';
import { endWithdrawal, type Ending } from './endWithdrawal';
import { hasEnded, lockWithdrawal } from './withdrawals';

const MIN_POLL_SECONDS = 10;
/** A transfer takes seconds, so one with no result by now needs a person. Polling goes on. */
const STUCK_MINUTES = 60;
/** Providers forget references in time, after which sending again could pay twice. */
const RESEND_HOURS = 24;

/** The one attempt whose refusal is final, since no earlier one can have paid. The withdrawal must be claimed. */
export async function sendFirstPayout(services: Services, withdrawal: WithdrawalRow): Promise<void> {
  const outcome = await services.gateway.sendPayout(toPayout(withdrawal));
  if (outcome.kind === 'refused') return recordRefusal(services, withdrawal, outcome.message);
  if (outcome.kind === 'succeeded' && outcome.value.state === 'completed') {
    return recordEnding(services, withdrawal, { status: 'completed' });
  }
  if (await markProcessing(services.db, withdrawal.id)) await askAgainLater(services, withdrawal);
}

export function followUpDuePayouts(services: Services): Promise<boolean> {
  return followUpDue(services, 'withdrawals', (id) => followUpPayout(services, id));
}

async function followUpPayout(services: Services, id: string): Promise<void> {
  const withdrawal = await markProcessing(services.db, id);
  if (!withdrawal) return release(services.db, 'withdrawals', id, null);

  const ending = await askProvider(services, withdrawal);
  return ending ? recordEnding(services, withdrawal, ending) : askAgainLater(services, withdrawal);
}

/** Null while the result is unknown. */
async function askProvider({ clock, gateway }: Services, withdrawal: WithdrawalRow): Promise<Ending | null> {
  const answer = await gateway.queryPayout(toPayout(withdrawal));
  if (answer.kind !== 'succeeded' || answer.value.state === 'pending') return null;
  if (answer.value.state === 'completed') return { status: 'completed' };
  if (answer.value.state === 'failed') return { status: 'failed', failReason: answer.value.message };
  if (dayjs(clock.now()).diff(withdrawal.createdAt, 'hours') >= RESEND_HOURS) return null;

  // Not found. An earlier attempt may yet arrive, so the reference stays the same, and a refusal proves nothing.
  const resent = await gateway.sendPayout(toPayout(withdrawal));
  return resent.kind === 'succeeded' && resent.value.state === 'completed' ? { status: 'completed' } : null;
}

/** If this process stalled past its claim, another has taken over, and its attempt may have been the first. */
function recordRefusal({ db, clock }: Services, { id, merchantId }: WithdrawalRow, failReason: string): Promise<void> {
  return withMerchantLock(db, merchantId, async (commit) => {
    const current = await lockWithdrawal(commit, id);
    if (current.status === 'requested')
      await endWithdrawal(commit, current, { status: 'failed', failReason }, clock.now());
  });
}

function recordEnding({ db, clock }: Services, { id, merchantId }: WithdrawalRow, ending: Ending): Promise<void> {
  return withMerchantLock(db, merchantId, async (commit) => {
    const current = await lockWithdrawal(commit, id);
    if (hasEnded(current)) return;

    await endWithdrawal(commit, current, ending, clock.now());
    const reason = `The provider said that the payout ${ending.status}`;
    await closeSettledCase(commit, { kind: 'payout_unknown', subject: id, reason }, clock.now());
  });
}

/** Undefined if the withdrawal has ended. */
function markProcessing(db: Database, id: string): Promise<WithdrawalRow | undefined> {
  return db
    .updateTable('withdrawals')
    .set({ status: 'processing' })
    .where('id', '=', id)
    .where('status', 'in', ['requested', 'processing'])
    .returningAll()
    .executeTakeFirst();
}

async function askAgainLater({ db, clock }: Services, withdrawal: WithdrawalRow): Promise<void> {
  const { id, merchantId, fee, createdAt } = withdrawal;
  const now = clock.now();
  if (dayjs(now).diff(createdAt, 'minutes') >= STUCK_MINUTES) {
    const details = { ...toPayout(withdrawal), fee };
    await openCase(db, { kind: 'payout_unknown', subject: id, merchantId, details }, now);
  }
  await release(db, 'withdrawals', id, backOff(createdAt, now, MIN_POLL_SECONDS));
}

function toPayout({ reference, bankCode, accountNumber, accountName, amount, createdAt }: WithdrawalRow): Payout {
  return { reference, bankCode, accountNumber, accountName, amount, createdAt };
}
