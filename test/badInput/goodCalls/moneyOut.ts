import { randomUUID } from 'node:crypto';
import { randomDigits } from '../../../dev/fakes/randomIds';
import { succeeding } from '../../support/client';
import { PIN } from '../../support/pin';
import { refund } from '../../support/refunds';
import { cashSale } from '../../support/sales';
import { BANK_ACCOUNT, openShopWithAccount } from '../../support/withdrawals';
import { payToSticker, type GoodCalls, type Scene } from '../scene';
import { app } from '../send';

const WATER_BILL = { productCode: 'PDAMBDG', customerNumber: '1013200' };

export const moneyOutCalls: GoodCalls = {
  'GET /bank-accounts': ({ shop }) => ({ by: app(shop.owner) }),
  async 'POST /bank-accounts/name-check'({ world }) {
    const { bankCode, accountNumber } = BANK_ACCOUNT;
    return { by: app((await world.openShop()).owner), body: { bankCode, accountNumber } };
  },
  async 'POST /bank-accounts'({ openShopWithPin }) {
    return { by: app((await openShopWithPin()).owner), body: { id: randomUUID(), ...BANK_ACCOUNT } };
  },
  async 'POST /bank-accounts/:id/delete'(scene) {
    const { owner, bankAccountId } = await ownerWithAccount(scene);
    return { by: app(owner), params: { id: bankAccountId }, body: { pin: PIN } };
  },

  async 'POST /withdrawals'(scene) {
    const { owner, bankAccountId } = await ownerWithAccount(scene, { balance: 5_000_000_000, withdrawalFee: 2_500 });
    return { by: app(owner), body: { id: randomUUID(), bankAccountId, amount: 50_000, fee: 2_500, pin: PIN } };
  },
  async 'GET /withdrawals/:id'({ world }) {
    const shop = await openShopWithAccount(world);
    return { by: app(shop.owner), params: { id: (await succeeding(shop.withdraw(50_000))).id } };
  },
  'GET /withdrawals': ({ shop }) => ({ by: app(shop.owner), query: { cursor: 1_000_000 } }),

  async 'POST /refunds, of a payment'({ world, openShopWithPin }) {
    const shop = await openShopWithPin({ rateBasisPoints: 0 });
    return { by: app(shop.owner), body: refundOf(await payToSticker(world, shop)) };
  },
  async 'POST /refunds, of a cash sale'({ world, openShopWithPin }) {
    const { owner } = await openShopWithPin();
    const { transaction } = await succeeding(owner.post('/sales', cashSale(world)));
    return { by: app(owner), body: refundOf(transaction.id) };
  },
  async 'GET /refunds/:id'({ world, shop }) {
    const { id } = await succeeding(refund(shop, await payToSticker(world, shop)));
    return { by: app(shop.owner), params: { id } };
  },

  'GET /topups/products': ({ shop }) => ({ by: app(shop.owner), query: { category: 'data', brand: 'Telkomsel' } }),
  'POST /topups/meters': ({ shop }) => ({ by: app(shop.owner), body: { customerNumber: '14234567891' } }),
  'POST /topups/bills': ({ shop }) => ({ by: app(shop.owner), body: WATER_BILL }),
  'POST /topups, prepaid': ({ reseller }) => ({
    by: app(reseller.owner),
    body: reseller.topupRequest({ repeat: true }),
  }),
  async 'POST /topups, for a bill'({ reseller }) {
    const unpaid = { ...WATER_BILL, customerNumber: `1${randomDigits(8)}1` };
    const { id, cost, suggested } = await succeeding(reseller.owner.post('/topups/bills', unpaid));
    return {
      by: app(reseller.owner),
      body: reseller.topupRequest({ ...unpaid, billId: id, cost, sellPrice: suggested }),
    };
  },
  'GET /topups': ({ shop }) => ({ by: app(shop.owner), query: { cursor: 1_000_000 } }),
  'GET /topups/:id': aboutPendingTopup,
  'POST /topups/:id/check': aboutPendingTopup,
};

export function buyPendingTopup({ world, reseller }: Scene) {
  world.biller.setNextOutcome('topup', 'timeout');
  return succeeding(reseller.owner.post('/topups', reseller.topupRequest({ repeat: true })));
}

async function aboutPendingTopup(scene: Scene) {
  return { by: app(scene.shop.owner), params: { id: (await buyPendingTopup(scene)).id } };
}

export async function ownerWithAccount({ openShopWithPin }: Scene, columns = {}) {
  const { owner } = await openShopWithPin(columns);
  const { id } = await succeeding(owner.post('/bank-accounts', { id: randomUUID(), ...BANK_ACCOUNT }));
  return { owner, bankAccountId: id };
}

function refundOf(transactionId: string) {
  return { id: randomUUID(), transactionId, reason: 'Salah ketik', pin: PIN };
}
