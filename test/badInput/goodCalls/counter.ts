import { randomUUID } from 'node:crypto';
import { randomDigits } from '../../../dev/fakes/randomIds';
import { succeeding } from '../../support/client';
import { addProduct } from '../../support/products';
import { cashSale, qrisSale } from '../../support/sales';
import { shiftRecord } from '../../support/shifts';
import { linkNewSoundbox, newSoundbox, switchOnSoundbox } from '../../support/soundboxes';
import { payToSticker, type GoodCalls, type Scene } from '../scene';
import { app } from '../send';

export const counterCalls: GoodCalls = {
  'POST /qr-orders': ({ shop }) => ({
    by: app(shop.owner),
    body: { id: randomUUID(), amount: 25_000, note: 'Meja 4' },
  }),
  'GET /qr-orders/:id': aboutNewOrder,
  'POST /qr-orders/:id/check': aboutNewOrder,
  'POST /qr-orders/:id/cancel': aboutNewOrder,

  async 'POST /payments/check'({ world }) {
    const shop = await world.openShop();
    return { by: app(shop.owner), body: { reference: (await shop.paySticker(18_000)).rrn } };
  },
  'GET /payments/today': ({ shop }) => ({ by: app(shop.owner), query: { amount: 18_000 } }),
  'GET /payments/attachable': ({ shop }) => ({ by: app(shop.owner), query: { amount: 18_000 } }),

  'GET /products': ({ shop }) => ({ by: app(shop.owner), query: { cursor: 1 } }),
  'POST /products': ({ shop }) => ({ by: app(shop.owner), body: { id: randomUUID(), ...newProduct() } }),
  'PUT /products/:id': async (scene) => ({ ...(await aboutNewProduct(scene)), body: newProduct() }),
  'DELETE /products/:id': aboutNewProduct,

  'POST /sales, for cash'({ world, shop }) {
    const queue = { id: randomUUID(), position: 1 };
    const body = cashSale(world, { cashierUid: shop.owner.uid, replacesSaleId: randomUUID(), queue });
    return { by: app(shop.owner), body };
  },
  'POST /sales, by a code': ({ world, shop }) => ({ by: app(shop.owner), body: qrisSale(world) }),
  async 'POST /sales, for a payment to the sticker'({ world, shop }) {
    return { by: app(shop.owner), body: qrisSale(world, { paymentId: await payToSticker(world, shop) }) };
  },
  async 'GET /sales/:id'({ world, shop }) {
    const { id } = await succeeding(shop.owner.post('/sales', cashSale(world)));
    return { by: app(shop.owner), params: { id } };
  },

  'POST /shifts': (scene) => ({ by: app(scene.shop.owner), body: closedShift(scene) }),
  'GET /shifts'({ shop }) {
    return { by: app(shop.owner), query: { cursor: 1_000_000, queueId: randomUUID(), cashierUid: shop.owner.uid } };
  },
  async 'GET /shifts/:id'(scene) {
    const shift = closedShift(scene);
    await succeeding(scene.shop.owner.post('/shifts', shift));
    return { by: app(scene.shop.owner), params: { id: shift.id }, query: { queueId: randomUUID() } };
  },

  'GET /soundboxes': ({ shop }) => ({ by: app(shop.owner) }),
  async 'POST /soundboxes'({ world }) {
    return { by: app((await world.openShop()).owner), body: { serial: (await newSoundbox(world)).serial } };
  },
  async 'POST /soundboxes/:id/test'({ world }) {
    const shop = await world.openShop();
    return { by: app(shop.owner), params: { id: (await switchOnSoundbox(world, shop)).id } };
  },
  async 'DELETE /soundboxes/:id'({ world }) {
    const shop = await world.openShop();
    return { by: app(shop.owner), params: { id: (await linkNewSoundbox(world, shop)).id } };
  },
};

async function aboutNewOrder({ shop }: Scene) {
  return { by: app(shop.owner), params: { id: (await shop.createOrder(25_000)).id } };
}

async function aboutNewProduct({ shop }: Scene) {
  return { by: app(shop.owner), params: { id: (await addProduct(shop, newProduct())).id } };
}

function newProduct() {
  return { name: 'Es Jeruk', price: 7_000, sku: randomDigits(13) };
}

function closedShift({ world, shop }: Scene) {
  const now = world.clock.now().toISOString();
  const movements = [{ id: randomUUID(), direction: 'in', amount: 1_000, note: 'Receh', createdAt: now }];
  return shiftRecord(world, shop.owner.uid, { openedAt: now, movements, closing: { closedAt: now, counted: 1_000 } });
}
