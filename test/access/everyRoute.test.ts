import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startWorld } from '../support/world';
import { furnishShop } from './furnishShop';
import { belongingsOf, registeredRoutes, walk } from './walk';

// These lists repeat the routes' own `access` on purpose: opening a route to more people must be done twice.
const OPEN_TO_ANYONE = [
  'GET /health',
  'GET /health/live',
  'GET /openapi.json',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'GET /stream',
  'GET /back-office/sign-in',
  'GET /assets/:name',
  'GET /pay/:token',
  'POST /pay/:token',
  'GET /pay/:token/:orderId',
  'GET /pay/:token/:orderId/qris.png',
  'GET /pay/:token/:orderId/state',
];

const OPEN_TO_A_CASHIER = [
  ...OPEN_TO_ANYONE,
  'GET /auth/account',
  'POST /auth/sign-out-others',
  'GET /invitations',
  'POST /invitations/:id/accept',
  'POST /invitations/:id/decline',
  'GET /merchant',
  'POST /merchant/application',
  'GET /home',
  'POST /shifts',
  'GET /shifts',
  'GET /shifts/:id',
  'POST /qr-orders',
  'GET /qr-orders/:id',
  'POST /qr-orders/:id/check',
  'POST /qr-orders/:id/cancel',
  'POST /sales',
  'GET /sales/:id',
  'GET /products',
  'POST /payments/check',
  'GET /payments/today',
  'GET /payments/attachable',
  'GET /transactions',
  'GET /transactions/:id',
];

function routesThatLetIn(replies: Awaited<ReturnType<typeof walk>>) {
  const letIn = replies.filter(
    ({ status, goesTo }) => status !== 401 && status !== 403 && goesTo !== '/back-office/sign-in',
  );
  return new Set(letIn.map((reply) => reply.route));
}

// A walk makes hundreds of calls, so each caller walks once, and the tests read its replies.
const world = await startWorld();
afterAll(world.stop);
const shop = await world.openShop();
await furnishShop(world, shop);

const routes = await registeredRoutes(world);
/** Signing out would end the walk's own session. */
const routesButSignOut = routes.filter(({ name }) => name !== 'POST /auth/sign-out');

test('the shop that is walked has one of everything', async () => {
  const belongings = await belongingsOf(world, shop.id);

  expect(Object.keys(belongings).filter((table) => belongings[table].length === 0)).toEqual([]);
});

test('with no token, only the public routes answer', async () => {
  expect(routesThatLetIn(await walk(world, routes, shop.id))).toEqual(new Set(OPEN_TO_ANYONE));
});

// A form is refused without its CSRF token whoever may post it, so for forms the walk above proves nothing.
test("the back office's only public route is its sign-in", () => {
  const open = routes.filter(({ name, access }) => name.includes(' /back-office') && access !== 'operator');

  expect(open.map(({ name }) => name)).toEqual(['GET /back-office/sign-in', 'POST /back-office/sign-in']);
});

describe("another shop's owner", () => {
  let before, replies;
  beforeAll(async () => {
    const neighbour = await world.openShop();
    await furnishShop(world, neighbour);
    const appRoutes = routesButSignOut.filter(({ access }) => ['signedIn', 'member', 'owner'].includes(access));
    before = await belongingsOf(world, shop.id);
    replies = await walk(world, appRoutes, shop.id, neighbour.owner.token);
  });

  test('gets past validation on every route, so that the walk reaches each operation', () => {
    expect(replies.filter(({ status }) => status === 400)).toEqual([]);
  });

  test("finds nothing under any of this shop's ids", () => {
    expect(replies.filter(({ route, status }) => route.includes(':') && status !== 404)).toEqual([]);
  });

  test("is told none of this shop's ids", () => {
    const ids = [shop, ...Object.values(before).flat()].map(({ id }) => id);

    expect(replies.filter(({ sentId, body }) => ids.some((id) => id !== sentId && body.includes(id)))).toEqual([]);
  });

  test("changes nothing of this shop's", async () => {
    expect(await belongingsOf(world, shop.id)).toEqual(before);
  });
});

describe('a cashier', () => {
  let replies;
  beforeAll(async () => {
    const cashier = await shop.addCashier();
    replies = await walk(world, routesButSignOut, shop.id, cashier.token);
  });

  test("reaches only the counter's routes", () => {
    expect(routesThatLetIn(replies)).toEqual(new Set(OPEN_TO_A_CASHIER));
  });

  test("is never told the balance, a fee, a net amount, money out or the owner's identity", () => {
    const secret = /"(balance|fee|net|rate|rateBasisPoints|withdrawalFee|withdrawal|topup|idNumber|taxId)"/;

    expect(replies.filter(({ route, body }) => route !== 'GET /openapi.json' && secret.test(body))).toEqual([]);
  });
});
