import type { TopupRequest } from '@qris/core/api/topups';
import { normalizeCustomerNumber } from '@qris/core/rules/customerNumber';
import { jakartaDay, startOfJakartaDay } from '@qris/core/rules/jakartaTime';
import type { Commit, Database } from '../../db/database';
import type { TopupRow } from '../../db/tables/topups';
import { withMerchantLock } from '../../db/withMerchantLock';
import { claimedAt } from '../../due-work/claims';
import { isRetry } from '../../isRetry';
import { pendingDebit } from '../../ledger/pendingDebit';
import { postTransactions } from '../../ledger/postTransactions';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { requireMoneyMayLeave } from '../outgoing/requireMoneyMayLeave';
import type { Description } from './describePurchase';
import { findTopup } from './topups';

/** Commits the top-up and its debit, claimed for the caller. Null when another try of the request got there first. */
export function reserveTopup(
  { db, clock }: Services,
  owner: Member,
  request: TopupRequest,
  purchase: Description,
): Promise<TopupRow | null> {
  const { merchantId } = owner;
  const { id, sellPrice } = request;

  return withMerchantLock(db, merchantId, async (commit, merchant) => {
    if (await wasReserved(commit, owner, request)) return null;

    const now = clock.now();
    await requireMoneyMayLeave(commit, merchant, purchase.cost, now);
    if (purchase.billId) await refuseUsedLookUp(commit, purchase.billId);
    if (!request.repeat) await refuseRepeat(commit, merchantId, purchase, now);

    const note = `${purchase.productName} ${purchase.customerNumber}`;
    const debit = pendingDebit({
      merchantId,
      type: 'topup',
      gross: purchase.cost,
      sourceId: id,
      reference: purchase.reference,
      note,
      createdAt: now,
    });
    await postTransactions(commit, [debit], now);
    return commit
      .insertInto('topups')
      .values({
        ...purchase,
        ...claimedAt(now),
        id,
        merchantId,
        sellPrice,
        status: 'pending',
        transactionId: debit.id,
        lastCalledAt: now,
        createdAt: now,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('id_reused'));
  });
}

export async function wasReserved(db: Database, { merchantId }: Member, request: TopupRequest): Promise<boolean> {
  const stored = await findTopup(db, request.id);
  if (!stored) return false;

  const { productCode, cost, sellPrice } = request;
  const customerNumber = normalizeCustomerNumber(stored.category, request.customerNumber) ?? request.customerNumber;
  return isRetry(stored, { merchantId, productCode, customerNumber, cost, sellPrice });
}

/** A look-up's reference pays once. After a failure, the bill needs a new one. */
async function refuseUsedLookUp(commit: Commit, billId: string): Promise<void> {
  const earlier = await commit.selectFrom('topups').select('id').where('billId', '=', billId).executeTakeFirst();
  if (earlier) throw new Refusal('bill_not_looked_up');
}

async function refuseRepeat(commit: Commit, merchantId: string, purchase: Description, now: Date): Promise<void> {
  const earlier = await commit
    .selectFrom('topups')
    .select('id')
    .where('merchantId', '=', merchantId)
    .where('customerNumber', '=', purchase.customerNumber)
    .where('createdAt', '>=', startOfJakartaDay(jakartaDay(now)))
    .where('productCode', '=', purchase.productCode)
    .where('status', '<>', 'failed')
    .executeTakeFirst();
  if (earlier) throw new Refusal('bought_today');
}
