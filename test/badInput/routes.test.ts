import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { auditLedger } from '../../server/src/ledger/auditLedger';
import { registeredRoutes } from '../access/walk';
import { DAMAGED_BODIES, someOf, spoiling, spoilingsOf } from './badValues';
import { createCaller } from './createCaller';
import { faultOf } from './faultOf';
import { goodCalls } from './goodCalls';
import { openScene } from './scene';
import { send, type Call } from './send';

const scene = await openScene();
afterAll(scene.stop);
const { world } = scene;
const routes = await registeredRoutes(world);

const routeOf = (name: string) => name.split(',')[0];
const onlyReads = (name: string) => name.startsWith('GET');
const isForTheApp = (name: string) => !/ \/(back-office|biller|v1\.0)/.test(name);

// Reads go last, so that they meet every odd value that was stored.
const names = Object.keys(goodCalls).sort((first, second) => Number(onlyReads(first)) - Number(onlyReads(second)));

function isTaken({ statusCode, headers }) {
  return statusCode < 400 && headers.location !== '/back-office/sign-in';
}

/** Every number that the app sends is an amount, a count or a position. */
function isImpossibleNumber({ example, value }) {
  return typeof example === 'number' && typeof value === 'number' && (value < 0 || !Number.isInteger(value));
}

function spoilingsOfCall(name: string, { headers, params, query, body }: Call) {
  const ofFields = spoilingsOf({ headers, params, query }, name).filter(({ path }) => path.length > 1);
  if (onlyReads(name)) return [...ofFields, spoiling(['query', 'unheardOf'], '\0')];

  const damaged = someOf(DAMAGED_BODIES, name).map((bytes) => spoiling(['body'], bytes));
  return [...ofFields, ...spoilingsOf({ body }, name), ...damaged];
}

test('every route has a good call', () => {
  expect(new Set(names.map(routeOf))).toEqual(new Set(routes.map(({ name }) => name)));
});

test("the good calls fill in every field of their routes' schemas", async () => {
  const missing = [];
  for (const { name: route, schema } of routes.filter(({ schema }) => schema?.body ?? schema?.querystring)) {
    const given = {};
    for (const name of names.filter((name) => routeOf(name) === route)) {
      const { query, body } = await goodCalls[name](scene);
      Object.assign(given, query, body);
    }
    const fields = Object.keys({ ...schema.querystring?.shape, ...schema.body?.shape });
    missing.push(...fields.filter((field) => !(field in given)).map((field) => `${field} of ${route}`));
  }

  expect(missing).toEqual([]);
});

describe.each(names)('%s', (name) => {
  const caller = createCaller(scene, routeOf(name), goodCalls[name]);
  beforeAll(scene.renewOwnersSession);

  test('clearly refuses a bad value in any one place, or takes one that is possible', async () => {
    const faults = [];
    for (const bad of spoilingsOfCall(name, await caller.goodCall())) {
      const mustRefuse = isForTheApp(name) && isImpossibleNumber(bad);
      const fault = faultOf(await caller.send(bad.spoil), { mustRefuse });
      if (fault) faults.push(`${bad.label} ${fault}`);
    }

    expect(faults).toEqual([]);
  });

  // It comes second, so it also shows that the spoiled calls ran into no lock or limit on the way.
  test('succeeds when nothing is spoiled', async () => {
    const { hasWorked = isTaken } = await caller.goodCall();

    const reply = await caller.send((call) => call);

    expect(await hasWorked(reply), `It got ${reply.statusCode}: ${reply.body.slice(0, 300)}`).toBe(true);
  });
});

describe('after all of that', () => {
  test('every case can be shown', async () => {
    const statuses = new Set();
    for (const { id } of await world.cases()) {
      const reply = await send(world.server.http, 'GET /back-office/cases/:id', { by: scene.operator, params: { id } });
      statuses.add(reply.statusCode);
    }

    expect([...statuses]).toEqual([200]);
  });

  test("the next day's timed work runs without an error", async () => {
    world.clock.advanceMinutes(25 * 60);

    expect(await scene.errorsOfDueWork()).toEqual([]);
  });

  test('the books balance', async () => {
    expect(await auditLedger(world.db)).toEqual([]);
  });
});
