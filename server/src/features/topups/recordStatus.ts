import type { TopupRow } from '../../db/tables/topups';
import { withMerchantLock } from '../../db/withMerchantLock';
import type { PurchaseStatus } from '../../ports/BillerCatalog';
import type { Services } from '../../services';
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
    if (current.status === status.state) return;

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
