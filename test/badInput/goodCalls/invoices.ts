import { randomUUID } from 'node:crypto';
import { askForCode, INVOICE, makeInvoice } from '../../support/invoices';
import type { GoodCalls, Scene } from '../scene';
import { app, browser } from '../send';

const FULL_INVOICE = {
  ...INVOICE,
  type: 'reusable',
  recurrence: 'monthly',
  dueDate: '2025-03-31',
  maxUses: 12,
  customerName: 'Bu Rina',
  customerContact: 'rina@example.com',
  language: 'en',
};
const DRAFT = { status: 'draft' };

export const invoiceCalls: GoodCalls = {
  'GET /invoices': ({ shop }) => ({ by: app(shop.owner), query: { cursor: 1_000_000, status: 'open' } }),
  'POST /invoices': ({ shop }) => ({ by: app(shop.owner), body: { id: randomUUID(), ...FULL_INVOICE } }),
  'GET /invoices/:id': (scene) => aboutNewInvoice(scene),
  'GET /invoices/:id/payments': async (scene) => ({ ...(await aboutNewInvoice(scene)), query: { cursor: 1_000_000 } }),
  'PUT /invoices/:id': async (scene) => ({ ...(await aboutNewInvoice(scene, DRAFT)), body: FULL_INVOICE }),
  'DELETE /invoices/:id': (scene) => aboutNewInvoice(scene, DRAFT),
  'POST /invoices/:id/publish': (scene) => aboutNewInvoice(scene, DRAFT),
  'POST /invoices/:id/deactivate': (scene) => aboutNewInvoice(scene),
  'POST /invoices/:id/extend': async (scene) => ({
    ...(await aboutNewInvoice(scene)),
    body: { dueDate: '2030-01-01' },
  }),

  async 'GET /pay/:token'(scene) {
    const { token, orderId } = await pressPay(scene);
    const headers = { cookie: `order=${orderId}`, 'accept-language': 'en-GB' };
    return { by: browser(), headers, params: { token }, query: { lang: 'en' } };
  },
  async 'POST /pay/:token'({ shop }) {
    return { by: browser(), params: { token: tokenOf(await makeInvoice(shop)) }, body: { orderId: randomUUID() } };
  },
  'GET /pay/:token/:orderId': async (scene) => ({ by: browser(), params: await pressPay(scene) }),
  'GET /pay/:token/:orderId/qris.png': async (scene) => ({ by: browser(), params: await pressPay(scene) }),
  'GET /pay/:token/:orderId/state': async (scene) => ({ by: browser(), params: await pressPay(scene) }),
};

async function aboutNewInvoice({ shop }: Scene, fields = {}) {
  return { by: app(shop.owner), params: { id: (await makeInvoice(shop, fields)).id } };
}

async function pressPay({ world, shop }: Scene) {
  const invoice = await makeInvoice(shop);
  return { token: tokenOf(invoice), orderId: (await askForCode(world, invoice)).id };
}

function tokenOf({ link }: { link: string }) {
  return link.split('/').at(-1);
}
