import { describe, expect } from 'vitest';
import { test } from '../support/serverTest';
import type { World } from '../support/world';
import { furnishShop } from './furnishShop';
import { belongingsOf, registeredRoutes, walk } from './walk';

// These lists repeat the routes' own `access` on purpose: opening a route to more people must be done twice.
const OPEN_TO_ANYONE = [
  'GET /health',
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
  'POST /qr-orders',
  'GET /qr-orders/:id',
  'POST /qr-orders/:id/check',
  'POST /qr-orders/:id/cancel',
  'POST /sales',
  'GET /sales/:id',
  'GET /products',
  'GET /transactions/:id',
];

/** Signing out would end the walk's own session. */
async function routesToWalkSignedIn(world: World) {
  return (await registeredRoutes(world)).filter(({ name }) => name !== 'POST /auth/sign-out');
}

function routesThatLetIn(replies: Awaited<ReturnType<typeof walk>>) {
  const letIn = replies.filter(
    ({ status, goesTo }) => status !== 401 && status !== 403 && goesTo !== '/back-office/sign-in',
  );
  return new Set(letIn.map((reply) => reply.route));
}

test.beforeEach(({ world, shop }) => furnishShop(world, shop));

test('the shop that is walked has one of everything', async ({ world, shop }) => {
  const belongings = await belongingsOf(world, shop.id);

  expect(Object.keys(belongings).filter((table) => belongings[table].length === 0)).toEqual([]);
});

test('with no token, only the public routes answer', async ({ world, shop }) => {
  const replies = await walk(world, await registeredRoutes(world), shop.id);

  expect(routesThatLetIn(replies)).toEqual(new Set(OPEN_TO_ANYONE));
});

// A form is refused without its CSRF token whoever may post it, so for forms the walk above proves nothing.
test("the back office's only public route is its sign-in", async ({ world }) => {
  const backOffice = (await registeredRoutes(world)).filter(({ name }) => name.includes(' /back-office'));

  const open = backOffice.filter(({ access }) => access !== 'operator').map(({ name }) => name);

  expect(open).toEqual(['GET /back-office/sign-in', 'POST /back-office/sign-in']);
});

describe('a cashier', () => {
  test("reaches only the counter's routes", async ({ world, shop }) => {
    const cashier = await shop.addCashier();

    const replies = await walk(world, await routesToWalkSignedIn(world), shop.id, cashier.token);

    expect(routesThatLetIn(replies)).toEqual(new Set(OPEN_TO_A_CASHIER));
  });

  test("is never told the balance, a fee, a net amount, money out or the owner's identity", async ({ world, shop }) => {
    const cashier = await shop.addCashier();
    const secret = /"(balance|fee|net|rate|rateBasisPoints|withdrawalFee|withdrawal|topup|idNumber|taxId)"/;

    const replies = await walk(world, await routesToWalkSignedIn(world), shop.id, cashier.token);

    expect(replies.filter(({ route, body }) => route !== 'GET /openapi.json' && secret.test(body))).toEqual([]);
  });
});

describe("another shop's owner", () => {
  async function walkAsNeighbour(world: World, merchantId: string) {
    const neighbour = await world.openShop();
    await furnishShop(world, neighbour);
    const appRoutes = (await routesToWalkSignedIn(world)).filter(({ access }) =>
      ['signedIn', 'member', 'owner'].includes(access),
    );
    return walk(world, appRoutes, merchantId, neighbour.owner.token);
  }

  test('gets past validation on every route, so that the walk reaches each operation', async ({ world, shop }) => {
    const replies = await walkAsNeighbour(world, shop.id);

    expect(replies.filter(({ status }) => status === 400)).toEqual([]);
  });

  test("finds nothing under any of this shop's ids", async ({ world, shop }) => {
    const replies = await walkAsNeighbour(world, shop.id);

    expect(replies.filter(({ route, status }) => route.includes(':') && status !== 404)).toEqual([]);
  });

  test("is told none of this shop's ids", async ({ world, shop }) => {
    const ids = [shop, ...Object.values(await belongingsOf(world, shop.id)).flat()].map(({ id }) => id);

    const replies = await walkAsNeighbour(world, shop.id);

    expect(replies.filter(({ sentId, body }) => ids.some((id) => id !== sentId && body.includes(id)))).toEqual([]);
  });

  test("changes nothing of this shop's", async ({ world, shop }) => {
    const before = await belongingsOf(world, shop.id);

    await walkAsNeighbour(world, shop.id);

    expect(await belongingsOf(world, shop.id)).toEqual(before);
  });
});
