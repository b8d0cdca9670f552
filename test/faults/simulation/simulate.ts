import assert from 'node:assert/strict';
import { format } from 'node:util';
import { openShopWithAccount } from '../../support/withdrawals';
import { startWorld, type World } from '../../support/world';
import { bookChecks, checkBalance, checkProviders } from './checks';
import { Model } from './model/Model';
import { deal } from './operations/deck';
import { settleAtProvider } from './operations/endings';
import { settleAsOperator } from './operations/operator';
import { A_DAY, advance, reconcile } from './operations/time';
import { Run } from './Run';
import { signInOperator } from './signInOperator';

const OPERATIONS_BETWEEN_BOOK_CHECKS = 500;

/** Gives counts of what happened. */
export async function simulateInNewWorld(seed: number, operationCount: number) {
  const world = await startWorld();
  const { counts } = await simulate(world, seed, operationCount).finally(world.stop);
  return counts;
}

/** Plays a seed's operations in a world that has no shop yet, and lets all that they began come to its end. */
export async function simulate(world: World, seed: number, operationCount: number) {
  const run = await startRun(world, seed);
  let done = 0;

  async function take(step: (run: Run) => unknown) {
    try {
      return await step(run);
    } catch (cause) {
      throw new Error(`Seed ${seed} failed in ${step.name}, after ${done} operations`, { cause });
    }
  }

  for (const operation of deal(run)) {
    if (done === operationCount) break;
    if ((await take(operation)) === false) continue;
    done += 1;
    run.count('operations');
    run.count(`operations: ${operation.name}`);
    await take(checkBalance);
    if (done % OPERATIONS_BETWEEN_BOOK_CHECKS === 0) for (const check of bookChecks) await take(check);
  }
  for (const step of [settleEverything, checkBalance, ...bookChecks, checkProviders]) await take(step);

  countOutcomes(run);
  return run;
}

async function startRun(world: World, seed: number) {
  const model = new Model(() => world.clock.now());
  const shop = await openShopWithAccount(world, { ...model.pricing, balance: 0 });
  const run = new Run(seed, world, model, shop, await world.openShop(), await signInOperator(world));
  world.services.log.error = (...parts) => run.loggedErrors.push(format(...parts));
  return run;
}

/** Providers decide all that is left, the server has a day to learn of it, and the operator decides the rest. */
async function settleEverything(run: Run) {
  await repeatUntilNoneLeft(run, settleAtProvider);
  await reconcile(run);
  await advance(run, A_DAY);
  await repeatUntilNoneLeft(run, settleAsOperator);
  assert.ok(!run.model.rows.some(({ status }) => status === 'pending'), 'Some money is still on its way');
}

async function repeatUntilNoneLeft(run: Run, operation: (run: Run) => Promise<unknown>) {
  if ((await operation(run)) !== false) await repeatUntilNoneLeft(run, operation);
}

function countOutcomes(run: Run) {
  const { rows, invoices, paymentCases, outgoingCases } = run.model;
  for (const { type, status, oddities } of rows) {
    run.count(`rows: ${type}, ${status}`);
    oddities.forEach((oddity) => run.count(`rows marked ${oddity}`));
  }
  for (const invoice of invoices) {
    run.count(`invoices: ${invoice.statusOn(run.model.today())}`);
    if (invoice.nextDueDate() !== invoice.terms.dueDate) run.count(`invoices moved on: ${invoice.terms.recurrence}`);
  }
  for (const { kind } of [...paymentCases.all, ...outgoingCases.all]) run.count(`cases: ${kind}`);
}
