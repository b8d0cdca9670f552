import { openShopWithAccount } from '../../support/withdrawals';
import { startWorld, type World } from '../../support/world';
import { checkBalance, finalChecks } from './checks';
import { askForInvoiceCode, deactivateInvoice, makeInvoice } from './invoices';
import { RATE, WITHDRAWAL_FEE } from './Model';
import { buyTopup, payBill, refundOrVoid, withdraw } from './moneyOut';
import { failAsOperator, passTime, settleAtProvider, settleEverything } from './outsideWorld';
import { cancelCode, deliverOldNotice, makeCode, payCode, payInRush, paySticker, RUSH_SIZE } from './payments';
import { Run } from './Run';
import { attachPayment, sellByQris, sellForCash } from './sales';

/** Acts on the server and on the model alike. It gives false if there was nothing to act on. */
type Operation = (run: Run) => unknown;

const WEIGHTS: [Operation, number][] = [
  [paySticker, 12],
  [payInRush, 4],
  [payCode, 20],
  [deliverOldNotice, 12],
  [makeCode, 4],
  [cancelCode, 2],
  [sellForCash, 7],
  [sellByQris, 6],
  [attachPayment, 3],
  [makeInvoice, 2],
  [askForInvoiceCode, 7],
  [deactivateInvoice, 1],
  [withdraw, 3],
  [buyTopup, 3],
  [payBill, 1],
  [refundOrVoid, 3],
  [settleAtProvider, 3],
  [failAsOperator, 1],
  [passTime, 2],
];
const DECK = WEIGHTS.flatMap(([operation, weight]) => Array.from({ length: weight }, () => operation));

export async function simulateInNewWorld(seed: number, operationCount: number) {
  const world = await startWorld();
  return simulate(world, seed, operationCount).finally(world.stop);
}

/** Plays a seed's operations on a new shop, in a world that has no other. Gives counts of what happened. */
export async function simulate(world: World, seed: number, operationCount: number) {
  const pricing = { rateBasisPoints: RATE.basisPoints, rateFreeUpTo: RATE.freeUpTo, withdrawalFee: WITHDRAWAL_FEE };
  const run = new Run(world, await openShopWithAccount(world, { ...pricing, balance: 0 }), seed);
  let done = 0;

  async function take(step: Operation) {
    try {
      return await step(run);
    } catch (cause) {
      throw new Error(`Seed ${seed} failed in ${step.name}, after ${done} operations`, { cause });
    }
  }

  while (done < operationCount) {
    const operation = DECK[run.between(0, DECK.length - 1)];
    if ((await take(operation)) === false) continue;
    const size = operation === payInRush ? RUSH_SIZE : 1;
    run.count(`operations: ${operation.name}`, size);
    done += size;
    await take(checkBalance);
  }
  for (const step of [settleEverything, checkBalance, ...finalChecks]) await take(step);

  for (const { type, status, oddities } of run.model.rows) {
    run.count(`rows: ${type}, ${status}`);
    oddities.forEach((oddity) => run.count(`rows marked ${oddity}`));
  }
  return { operations: done, ...run.counts };
}
