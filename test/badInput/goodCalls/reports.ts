import { randomUUID } from 'node:crypto';
import { payToSticker, type GoodCalls } from '../scene';
import { app } from '../send';

const DAYS = { from: '2025-03-01', to: '2025-03-31' };
const FILTER = { ...DAYS, method: 'qris', type: 'qris_in' };
const CURSOR = `${Date.parse('2025-04-01')}_1`;

export const reportCalls: GoodCalls = {
  'GET /home': ({ shop }) => ({ by: app(shop.owner), query: { queueId: randomUUID() } }),
  'GET /transactions': ({ shop }) => ({ by: app(shop.owner), query: { ...FILTER, cursor: CURSOR } }),
  'GET /transactions, searched': ({ shop }) => ({ by: app(shop.owner), query: { search: '18.000', cursor: CURSOR } }),
  async 'GET /transactions/:id'({ world, shop }) {
    return { by: app(shop.owner), params: { id: await payToSticker(world, shop) } };
  },
  'GET /transactions.csv': ({ shop }) => ({ by: app(shop.owner), query: { ...FILTER, language: 'id' } }),
  'GET /transactions.csv, whole': ({ shop }) => ({ by: app(shop.owner) }),
  'GET /reports': ({ shop }) => ({ by: app(shop.owner), query: { ...FILTER, by: 'month' } }),
  'GET /reports/best-sellers': ({ shop }) => ({
    by: app(shop.owner),
    query: { ...DAYS, method: 'cash', type: 'cash_in' },
  }),
  'GET /statement': ({ shop }) => ({ by: app(shop.owner), query: { ...DAYS, cursor: CURSOR } }),
};
