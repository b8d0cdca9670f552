import { afterAll, expect, test } from 'vitest';
import { auditLedger } from '../../server/src/ledger/auditLedger';
import { furnishShop } from '../access/furnishShop';
import { registeredRoutes } from '../access/walk';
import { startWorld } from '../support/world';
import { badValuesFor, pathsIn, valueAt, withValueAt } from './badValues';
import { createCaller, type Parts } from './caller';
import { faultOf } from './faultOf';
import { prepareCalls } from './goodCalls';

const VALUES_A_FIELD = Number(process.env.BAD_VALUES_A_FIELD ?? 6);

const world = await startWorld();
afterAll(world.stop);
const shop = await world.openShop();
await furnishShop(world, shop);
const { callerOf, operator } = await createCaller(world, shop);
const callsTo = await prepareCalls(world, shop, operator);

// Routes that take away what others need go after them.
const LAST = [/DELETE|delete|deactivate|publish/, /POST \/back-office/, /back-office\/sign-out/];
const rank = ({ name }) => LAST.findLastIndex((pattern) => pattern.test(name));
const routes = (await registeredRoutes(world)).sort((first, second) => rank(first) - rank(second));

/** The first call that succeeds or, failing that, the first that names something which exists. */
async function bestOf(calls: Parts[], send) {
  let found;
  for (const call of new Map(calls.map((call) => [JSON.stringify(call), call])).values()) {
    const { statusCode } = await send(call);
    if (statusCode < 400) return call;
    if (statusCode !== 404) found ??= call;
  }
  return found ?? calls[0];
}

test.for(routes)('$name takes or clearly refuses a bad value in any one place', async (route) => {
  const send = await callerOf(route.name);
  const good = await bestOf(callsTo(route), send);
  const paths = pathsIn(good).filter((path) => path.length > 1 || path[0] === 'body');

  const faults = [];
  for (const [seed, path] of paths.entries()) {
    for (const value of badValuesFor(valueAt(good, path), VALUES_A_FIELD, seed + route.name.length)) {
      const fault = await faultOf(send(withValueAt(good, path, value)));
      if (fault !== null) faults.push(`${path.join('.')} = ${JSON.stringify(value)?.slice(0, 40)} ${fault}`);
    }
  }

  expect(faults).toEqual([]);
});

test('the books balance after all of that', async () => {
  expect(await auditLedger(world.db)).toEqual([]);
});
