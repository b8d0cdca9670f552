import { randomUUID } from 'node:crypto';
import { toPayment } from '../../../dev/fakes/standInNotice';
import { readOrder } from '../../../server/src/features/qr-orders/orders';
import { NOTICE_PATH } from '../../../server/src/ports/PaymentGateway';
import { paidFields } from '../../providers/snapServices';
import { PIN } from '../../support/pin';
import { cashSale, qrisSale } from '../../support/sales';
import type { Stage } from './openStage';

/**
 * Each gives the transaction that the server has acknowledged, by its type and its RRN or source. It gives null if the
 * server refused, or if a code was still being prepared, so that there was nothing to pay.
 */
export const operations = {
  stickerPayments: (stage: Stage, shop) => pay(stage, { payload: shop.staticQrPayload, amount: 80_000 }),

  async codePayments(stage: Stage, shop) {
    return pay(stage, await create(stage, shop, '/qr-orders', { amount: 25_000 }));
  },

  async qrisSales(stage: Stage, shop) {
    return pay(stage, (await create(stage, shop, '/sales', qrisSale(stage)))?.qrOrder);
  },

  async invoicePayments(stage: Stage, shop) {
    const orderId = randomUUID();
    await stage.servers.post(new URL(shop.invoice.link).pathname, { body: new URLSearchParams({ orderId }) });
    return pay(stage, await readOrder(stage.db, orderId), 'invoice_in');
  },

  async cashSales(stage: Stage, shop) {
    const sale = await create(stage, shop, '/sales', cashSale(stage));
    return sale && { key: `cash_in ${sale.id}`, gross: sale.total };
  },

  async topups(stage: Stage, shop) {
    const topup = await create(stage, shop, '/topups', shop.topupRequest({ repeat: true }));
    return topup && { key: `topup ${topup.id}`, gross: topup.cost };
  },

  async withdrawals(stage: Stage, shop) {
    const withdrawal = await create(stage, shop, '/withdrawals', {
      bankAccountId: shop.account.id,
      amount: 30_000,
      pin: PIN,
    });
    return withdrawal && { key: `withdrawal ${withdrawal.id}`, gross: withdrawal.amount };
  },

  async refunds(stage: Stage, shop) {
    const payment = await stage.db
      .selectFrom('transactions')
      .select('id')
      .where('merchantId', '=', shop.id)
      .where('type', '=', 'qris_in')
      .orderBy('createdAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (!payment) return null;

    const refund = await create(stage, shop, '/refunds', {
      transactionId: payment.id,
      reason: 'Salah bayar',
      pin: PIN,
    });
    return refund && { key: `refund ${refund.id}`, gross: refund.amount };
  },
};

/** Any other refusal would be the faults' doing. */
const FAIR_REFUSALS = ['insufficient_balance', 'already_refunded'];

async function create({ servers }: Stage, shop, path: string, fields: object) {
  const { status, text } = await servers.post(path, {
    headers: { authorization: `Bearer ${shop.owner.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ id: randomUUID(), ...fields }),
  });
  const reply = JSON.parse(text);
  if (status === 200) return reply;
  if (FAIR_REFUSALS.includes(reply.code)) return null;
  throw new Error(`${path} was refused: ${text}`);
}

async function pay({ snap, servers }: Stage, code, type = 'qris_in') {
  if (!code?.payload) return null;

  const payment = toPayment(await snap.fake.pay({ payload: code.payload, amount: code.amount, notify: false }));
  const { status } = await servers.post(NOTICE_PATH, snap.signNotice(paidFields(payment)));
  if (status !== 200) throw new Error(`A notice was answered with ${status}`);
  return { key: `${type} ${payment.rrn}`, gross: payment.amount };
}
