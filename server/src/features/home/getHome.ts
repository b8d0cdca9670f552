import type { Home } from '@qris/core/api/home';
import { QRIS_TYPES } from '@qris/core/api/transactions';
import { jakartaDay } from '@qris/core/rules/jakartaTime';
import type { Database } from '../../db/database';
import { inSnapshot } from '../../db/inSnapshot';
import { latestTransactions } from '../../ledger/findTransactions';
import { isIncome, REFUND_TYPES, toTransaction, typesSeenBy } from '../../ledger/transactionView';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { readMerchant } from '../merchant/merchant';
import { readQueuePosition } from '../sales/queues';

const LATEST_TRANSACTIONS = 5;
const LATEST_PAYMENTS = 3;

export function getHome({ db, clock }: Services, { merchantId, role }: Member, queueId?: string): Promise<Home> {
  return inSnapshot(db, async (snapshot) => {
    const merchant = await readMerchant(snapshot, merchantId);
    const today = await incomeOn(snapshot, merchantId, jakartaDay(clock.now()));
    const latest = await latestTransactions(snapshot, { merchantId, types: typesSeenBy(role) }, LATEST_TRANSACTIONS);
    const latestPayments = await latestTransactions(snapshot, { merchantId, types: QRIS_TYPES }, LATEST_PAYMENTS);
    return {
      balance: role === 'owner' ? merchant.balance : undefined,
      today,
      latest: latest.map((row) => toTransaction(row, role)),
      latestPayments: latestPayments.map((row) => toTransaction(row, role)),
      queuePosition: queueId ? await readQueuePosition(snapshot, merchantId, queueId) : 0,
    };
  });
}

async function incomeOn(db: Database, merchantId: string, day: string): Promise<Home['today']> {
  const totals = await db
    .selectFrom('dailyTotals')
    .select(['type', 'gross', 'count'])
    .where('merchantId', '=', merchantId)
    .where('day', '=', day)
    .execute();
  const income = totals.filter(({ type }) => isIncome(type));
  const refunded = totals.filter(({ type }) => REFUND_TYPES.includes(type)).reduce((sum, { gross }) => sum + gross, 0);
  return {
    day,
    total: income.reduce((sum, { gross }) => sum + gross, 0) - refunded,
    refunded,
    count: income.reduce((sum, { count }) => sum + count, 0),
  };
}
