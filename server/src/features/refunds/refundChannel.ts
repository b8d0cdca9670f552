import type { Commit, Database } from '../../db/database';
import type { RefundRow } from '../../db/tables/refunds';
import { followUpDue } from '../../due-work/claims';
import { markRefund } from '../../ledger/markRefund';
import { settleTransactions } from '../../ledger/settleTransactions';
import type { Outcome } from '../../ports/Outcome';
import type { PaymentRefund, PayoutStatus } from '../../ports/PaymentGateway';
import type { Services } from '../../services';
import type { Channel } from '../outgoing/Channel';
import { followUp } from '../outgoing/deliver';
import { takeBackGoods } from '../sales/takeBackGoods';

const SECONDS_BEFORE_QUERY = 10;

export const refundChannel: Channel<RefundRow> = {
  table: 'refunds',
  read: (db, id) => db.selectFrom('refunds').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
  send: async ({ db, gateway }, refund) => gateway.refundPayment(await toPaymentRefund(db, refund)),
  query,
  secondsBeforeQuery: () => SECONDS_BEFORE_QUERY,
  settle,
  caseKinds: { stuck: 'refund_unknown', completed: 'refund_completed_after_failure' },
  subjectOfResult: (refund) => refund.transactionId,
  wasTriedAgain,
  caseDetails: ({ reference, amount, transactionId }) => ({ reference, amount, transactionId }),
};

export function followUpDueRefunds(services: Services): Promise<boolean> {
  return followUpDue(services, 'refunds', (id) => followUp(services, refundChannel, id));
}

/** The acquirer tells only how the payment stands, so a query can complete a refund, and can never fail one. */
async function query({ db, gateway }: Services, refund: RefundRow): Promise<Outcome<PayoutStatus>> {
  const outcome = await gateway.queryRefund(await toPaymentRefund(db, refund));
  if (outcome.kind !== 'succeeded') return outcome;
  if (outcome.value.state === 'still_paid') return { kind: 'succeeded', value: { state: 'not_found' } };
  return { kind: 'succeeded', value: { state: 'completed' } };
}

/** After an operator has failed a refund the owner may make another, and "refunded" then speaks of that one. */
async function wasTriedAgain(commit: Commit, refund: RefundRow): Promise<boolean> {
  const { refundId } = await commit
    .selectFrom('transactions')
    .select('refundId')
    .where('id', '=', refund.transactionId)
    .executeTakeFirstOrThrow();
  return Boolean(refundId) && refundId !== refund.id;
}

async function settle(commit: Commit, refund: RefundRow, status: 'success' | 'failed', now: Date): Promise<void> {
  await settleTransactions(commit, [refund.refundTransactionId], status, now);
  if (status === 'failed') {
    await markRefund(commit, refund.transactionId, { refundId: null, refundStatus: null });
    return;
  }
  const { saleId } = await markRefund(commit, refund.transactionId, { refundId: refund.id, refundStatus: 'success' });
  if (saleId) await takeBackGoods(commit, refund.merchantId, saleId);
}

async function toPaymentRefund(
  db: Database,
  { transactionId, reference, amount, reason }: RefundRow,
): Promise<PaymentRefund> {
  const payment = await db
    .selectFrom('transactions')
    .innerJoin('merchants', 'merchants.id', 'transactions.merchantId')
    .leftJoin('qrOrders', 'qrOrders.id', 'transactions.qrOrderId')
    .select(['merchants.acquirerMerchantId', 'transactions.paymentReference', 'qrOrders.reference as orderReference'])
    .where('transactions.id', '=', transactionId)
    .executeTakeFirstOrThrow();
  const { acquirerMerchantId, paymentReference, orderReference } = payment;
  if (!acquirerMerchantId || !paymentReference) throw new Error(`Transaction ${transactionId} is not a QRIS payment`);
  return { reference, acquirerMerchantId, paymentReference, orderReference, amount, reason };
}
