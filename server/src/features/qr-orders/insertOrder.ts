import dayjs from 'dayjs';
import type { Commit } from '../../db/database';
import type { QrOrderRow } from '../../db/tables/payments';
import { claimedAt } from '../../due-work/claims';
import { newReference } from '../../newReference';
import { Refusal } from '../../Refusal';
import type { ActiveMerchant } from '../merchant/merchant';

const CODE_LIFETIME_MINUTES = 15;

type NewOrder = Pick<QrOrderRow, 'id' | 'amount' | 'note' | 'createdBy'> & {
  invoiceId?: string;
  /** Ends the code early, when what it pays for closes before its time is up. */
  deadline?: Date | null;
};

/** Stores an order with no code yet. It is claimed for the caller, who calls `prepareCode` after the commit. */
export function insertOrder(commit: Commit, merchant: ActiveMerchant, order: NewOrder, now: Date): Promise<QrOrderRow> {
  const { deadline, ...columns } = order;
  const usualEnd = dayjs(now).add(CODE_LIFETIME_MINUTES, 'minutes').toDate();
  return commit
    .insertInto('qrOrders')
    .values({
      ...columns,
      ...claimedAt(now),
      merchantId: merchant.id,
      acquirerMerchantId: merchant.acquirerMerchantId,
      reference: newReference(),
      status: 'open',
      expiresAt: deadline && deadline < usualEnd ? deadline : usualEnd,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('id_reused'));
}
