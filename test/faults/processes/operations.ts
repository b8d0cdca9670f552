import { randomUUID } from 'node:crypto';
import { toPayment } from '../../../dev/fakes/standInNotice';
import { readOrder } from '../../../server/src/features/qr-orders/orders';
import { NOTICE_PATH } from '../../../server/src/ports/PaymentGateway';
import { paidFields } from '../../providers/snapServices';
import { PIN } from '../../support/pin';
import { cashSale, qrisSale } from '../../support/sales';
import type { Stage } from './openStage';
import { postUntilAnswered } from './postUntilAnswered';
import { DEAD_NUMBER } from './providerFailures';

/** Far more than the money out that follows it, so that no shop runs short. */
const STICKER_AMOUNT = 5_000_000;

/**
 * Each gives the transaction that the server has acknowledged. It gives null if the code was still being prepared, so
 * that there was nothing to pay, or if there was nothing to refund. One that `fails` must give its money back.
 */
const operations = {
  async stickerPayments(stage: Stage, shop, post) {
    return pay(stage, post, { payload: shop.staticQrPayload, amount: STICKER_AMOUNT });
  },

  async codePayments(stage: Stage, shop, post) {
    const payment = await pay(stage, post, await create(shop, post, '/qr-orders', { amount: 25_000 }));
    if (payment) shop.refundableRrns.push(payment.rrn);
    return payment;
  },

  async qrisSales(stage: Stage, shop, post) {
    return pay(stage, post, (await create(shop, post, '/sales', qrisSale(stage))).qrOrder);
  },

  async invoicePayments(stage: Stage, shop, post) {
    const orderId = randomUUID();
    await post(new URL(shop.invoice.link).pathname, { body: new URLSearchParams({ orderId }) });
    return pay(stage, post, await readOrder(stage.db, orderId), 'invoice_in');
  },

  async cashSales(stage: Stage, shop, post) {
    const sale = await create(shop, post, '/sales', cashSale(stage));
    return { type: 'cash_in', sourceId: sale.id, gross: sale.total };
  },

  async topups(_stage: Stage, shop, post) {
    return buyTopup(shop, post);
  },

  async failedTopups(_stage: Stage, shop, post) {
    return { ...(await buyTopup(shop, post, { customerNumber: DEAD_NUMBER })), fails: true };
  },

  async withdrawals(_stage: Stage, shop, post) {
    return withdraw(shop, post, shop.account);
  },

  async failedWithdrawals(_stage: Stage, shop, post) {
    return { ...(await withdraw(shop, post, shop.closedAccount)), fails: true };
  },

  async refunds({ db }: Stage, shop, post) {
    const rrn = shop.refundableRrns.pop() ?? null;
    const payment = await db.selectFrom('transactions').select('id').where('rrn', '=', rrn).executeTakeFirst();
    if (!payment) return null;

    const refund = await create(shop, post, '/refunds', { transactionId: payment.id, reason: 'Salah bayar', pin: PIN });
    return { type: 'refund', sourceId: refund.id, gross: refund.amount };
  },
};

export const KINDS = Object.keys(operations);

/** Carries out one operation, and notes it once it is acknowledged. A caller that loses a reply asks again. */
export async function operate(stage: Stage, kind: string, shop, options = {}) {
  const { servers } = stage;
  const { firstUrl = servers.nextUrl(), losesReplies = false } = options;

  async function post(path: string, request: RequestInit) {
    let reply = await postUntilAnswered(servers, firstUrl, path, request);
    if (losesReplies) reply = await postUntilAnswered(servers, servers.nextUrl(), path, request);
    // Every request here is good, so a refusal would be the faults' doing.
    if (reply.status >= 400) throw new Error(`${path} was refused: ${reply.text}`);
    return reply.text;
  }

  stage.operationsUnderWay++;
  const transaction = await operations[kind](stage, shop, post).finally(() => stage.operationsUnderWay--);
  if (transaction) stage.acknowledged.push({ kind, ...transaction });
}

async function buyTopup(shop, post, fields = {}) {
  const topup = await create(shop, post, '/topups', shop.topupRequest({ repeat: true, ...fields }));
  return { type: 'topup', sourceId: topup.id, gross: topup.cost };
}

async function withdraw(shop, post, account) {
  const withdrawal = await create(shop, post, '/withdrawals', { bankAccountId: account.id, amount: 30_000, pin: PIN });
  return { type: 'withdrawal', sourceId: withdrawal.id, gross: withdrawal.amount, fee: withdrawal.fee };
}

async function create(shop, post, path: string, fields: object) {
  const headers = { authorization: `Bearer ${shop.owner.token}`, 'content-type': 'application/json' };
  return JSON.parse(await post(path, { headers, body: JSON.stringify({ id: randomUUID(), ...fields }) }));
}

async function pay({ snap }: Stage, post, { payload, amount }, type = 'qris_in') {
  if (payload === null) return null;

  const payment = toPayment(await snap.fake.pay({ payload, amount, notify: false }));
  await post(NOTICE_PATH, snap.signNotice(paidFields(payment)));
  return { type, rrn: payment.rrn, gross: payment.amount };
}
