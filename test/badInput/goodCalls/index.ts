import type { GoodCalls } from '../scene';
import { app, browser } from '../send';
import { backOfficeCalls } from './backOffice';
import { caseCalls } from './cases';
import { counterCalls } from './counter';
import { invoiceCalls } from './invoices';
import { moneyOutCalls } from './moneyOut';
import { peopleCalls } from './people';
import { reportCalls } from './reports';
import { webhookCalls } from './webhooks';

/** At least one call that succeeds for every route. A new route adds its own. */
export const goodCalls: GoodCalls = {
  'GET /health': () => ({ by: app() }),
  'GET /health/live': () => ({ by: app() }),
  'GET /openapi.json': () => ({ by: app() }),
  'GET /assets/:name': () => ({ by: browser(), headers: { range: 'bytes=0-99999' }, params: { name: 'base.css' } }),
  // sockets.test.ts tries the stream itself.
  'GET /stream': () => ({ by: app(), hasWorked: ({ body }) => body.includes('WebSocket') }),
  ...peopleCalls,
  ...counterCalls,
  ...invoiceCalls,
  ...moneyOutCalls,
  ...webhookCalls,
  ...reportCalls,
  ...backOfficeCalls,
  ...caseCalls,
};
