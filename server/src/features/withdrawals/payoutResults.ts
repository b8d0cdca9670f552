import dayjs from 'dayjs';
import { sql } from 'kysely';
import type { Commit, Database } from '../../db/database';
import type { CaseKind } from '../../db/tables/payments';
import type { WithdrawalRow } from '../../db/tables/withdrawals';
import { withMerchantLock } from '../../db/withMerchantLock';
import { backOff } from '../../due-work/backOff';
import { release } from '../../due-work/claims';
import type { Services } from '../../services';
import { closeSettledCase } from '../cases/closeSettledCase';
import { openCase } from '../cases/openCase';
import { endWithdrawal, type Ending } from './endWithdrawal';
import { hasEnded, lockWithdrawal, toPayout } from './withdrawals';

/** A transfer takes seconds, so one with no result by now needs a person. Polling goes on. */
const STUCK_MINUTES = 60;
/** An operator can be wrong, so a payout that they decided is polled for as long as providers remember one. */
const CHECK_DECISION_DAYS = 60;

/** The case to open when the provider's result is not the operator's. */
const CONTRADICTIONS = {
  completed: 'payout_completed_after_refund',
  failed: 'payout_failed_after_completion',
} as const;

/** Leaves one that has ended as it is. */
export function markProcessing(db: Database, id: string): Promise<WithdrawalRow> {
  return db
    .updateTable('withdrawals')
    .set({ status: sql`case status when 'requested' then 'processing' else status end` })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** If this process stalled past its claim, another has taken over, and its attempt may have been the first. */
export function recordRefusal(
  { db, clock }: Services,
  { id, merchantId }: WithdrawalRow,
  failReason: string,
): Promise<void> {
  return withMerchantLock(db, merchantId, async (commit) => {
    const current = await lockWithdrawal(commit, id);
    if (current.status !== 'requested') return;
    await endWithdrawal(commit, current, { status: 'failed', failReason }, clock.now());
  });
}

export function recordEnding(
  { db, clock }: Services,
  { id, merchantId }: WithdrawalRow,
  ending: Ending,
): Promise<void> {
  return withMerchantLock(db, merchantId, async (commit) => {
    const current = await lockWithdrawal(commit, id);
    const now = clock.now();
    if (hasEnded(current)) {
      if (current.status !== ending.status) await openPayoutCase(commit, CONTRADICTIONS[ending.status], current, now);
      return release(commit, 'withdrawals', id, null);
    }

    await endWithdrawal(commit, current, ending, now);
    const reason = `The provider said that the payout ${ending.status}`;
    await closeSettledCase(commit, { kind: 'payout_unknown', subject: id, reason }, now);
  });
}

export function recordNoResult({ db, clock, gateway }: Services, { id, merchantId }: WithdrawalRow): Promise<void> {
  return withMerchantLock(db, merchantId, async (commit) => {
    const current = await lockWithdrawal(commit, id);
    const now = clock.now();
    const isStuck = !hasEnded(current) && dayjs(now).diff(current.createdAt, 'minutes') >= STUCK_MINUTES;
    if (isStuck) await openPayoutCase(commit, 'payout_unknown', current, now);

    const isForgotten = hasEnded(current) && dayjs(now).diff(current.createdAt, 'days') >= CHECK_DECISION_DAYS;
    const nextCheckAt = isForgotten ? null : backOff(current.createdAt, now, gateway.secondsBeforePayoutQuery);
    await release(commit, 'withdrawals', id, nextCheckAt);
  });
}

function openPayoutCase(commit: Commit, kind: CaseKind, withdrawal: WithdrawalRow, now: Date): Promise<void> {
  const { id, merchantId, fee } = withdrawal;
  return openCase(commit, { kind, subject: id, merchantId, details: { ...toPayout(withdrawal), fee } }, now);
}
