import type { SaleRequest } from '@qris/core/api/sales';
import { randomUUID } from 'node:crypto';
import type { Commit } from '../../db/database';
import type { TransactionRow } from '../../db/tables/ledger';
import type { SaleRow } from '../../db/tables/sales';
import { withMerchantLock } from '../../db/withMerchantLock';
import { postTransactions } from '../../ledger/postTransactions';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { believableTime } from './believableTime';
import { cancelOtherCodes, isCartPaid } from './carts';
import { insertSale, isSaleRetry } from './insertSale';
import { paySale } from './paySale';
import { advanceQueue } from './queues';

/** The cash is already in the drawer, so the sale stands as rung up, whatever the shop's status or its products. */
export function sellForCash({ db, clock }: Services, member: Member, request: SaleRequest): Promise<void> {
  return withMerchantLock(db, member.merchantId, async (commit, merchant) => {
    if (request.queue) await advanceQueue(commit, merchant.id, request.queue); // A refusal rolls this back.
    if (await isSaleRetry(commit, member, request)) return;

    const now = clock.now();
    const sale = await insertSale(commit, member, request, believableTime(request.createdAt, merchant, now));
    if (sale.replacesSaleId) await cancelOtherCodes(commit, sale, now);
    await takeCash(commit, sale, now);
  });
}

async function takeCash(commit: Commit, sale: SaleRow, now: Date): Promise<void> {
  const transaction: TransactionRow = {
    id: randomUUID(),
    merchantId: sale.merchantId,
    type: 'cash_in',
    gross: sale.total,
    fee: 0,
    net: sale.total,
    rateBasisPoints: 0,
    rrn: null,
    reference: null,
    payerIssuer: null,
    sourceId: sale.id,
    qrOrderId: null,
    saleId: sale.id,
    cashierUid: sale.cashierUid,
    note: null,
    oddities: (await isCartPaid(commit, sale)) ? ['extra'] : [],
    status: 'success',
    createdAt: sale.createdAt,
  };
  await paySale(commit, sale, transaction);
  await postTransactions(commit, [transaction], now);
}
