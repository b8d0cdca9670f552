import type { Commit } from '../../db/database';
import type { TopupRow } from '../../db/tables/topups';
import { withMerchantLock } from '../../db/withMerchantLock';
import { appendEvent } from '../../events/appendEvents';
import { eventFor } from '../../ledger/postTransactions';
import type { PurchaseStatus } from '../../ports/BillerCatalog';
import type { Services } from '../../services';
import { closeSettledCase } from '../cases/closeSettledCase';
import { openCase } from '../cases/openCase';
import { endTopup } from './endTopup';
import { readTopup } from './topups';

/**
 * Takes the biller's word on a top-up, from a reply, a poll or a report. The first final word ends it.
 * One that later says the opposite moves no money, and goes to the operator.
 */
export async function recordStatus({ db, clock }: Services, topup: TopupRow, status: PurchaseStatus): Promise<void> {
  if (status.state === 'pending') return;

  await withMerchantLock(db, topup.merchantId, async (commit) => {
    const current = await readTopup(commit, topup.id);
    if (current.status === 'failed') {
      const reason = `The biller has since reported: ${status.state}`;
      await closeSettledCase(commit, { kind: 'topup_unconfirmed', subject: topup.id, reason }, clock.now());
    }
    if (current.status === status.state) {
      if (status.state === 'success' && status.serialOrToken) await keepSerial(commit, current, status.serialOrToken);
      return;
    }

    if (current.status === 'pending') {
      const proof =
        status.state === 'success' ? { serialOrToken: status.serialOrToken } : { failReason: status.message };
      await endTopup(commit, current, { status: status.state, ...proof }, clock.now());
      return;
    }

    const { state, ...said } = status;
    const kind = state === 'success' ? 'topup_succeeded_after_refund' : 'topup_failed_after_success';
    const details = { topupId: topup.id, ...said };
    await openCase(commit, { kind, subject: topup.id, merchantId: topup.merchantId, details }, clock.now());
  });
}

/** A biller may send the serial or token after the success. For electricity, the token is the goods. */
async function keepSerial(commit: Commit, topup: TopupRow, serialOrToken: string): Promise<void> {
  if (topup.serialOrToken !== null) return;
  await commit.updateTable('topups').set({ serialOrToken }).where('id', '=', topup.id).execute();

  const debit = await commit
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', topup.transactionId)
    .executeTakeFirstOrThrow();
  await appendEvent(commit, topup.merchantId, eventFor(debit).body);
}
