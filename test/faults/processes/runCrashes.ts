import { ok } from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';
import { chooseFrom, chooseNumber } from '../../../dev/demo/chance';
import {
  checkAcknowledged,
  checkAudit,
  checkNothingPending,
  checkProviders,
  checkStreams,
  countPending,
} from './checks';
import { openStage, type Stage } from './openStage';
import { operations } from './operations';

const CALLERS = 6;
const MAX_CALM_MS = 600;
const LEAST_OF_EACH_KIND_A_KILL = 3;
const MAX_SETTLING_STEPS = 20;

/** The seed chooses the operations and the faults. How they interleave is up to the machine. */
type Plan = { seed: number; kills: number };

/** Gives counts of what happened, or throws if a check fails. */
export async function runCrashes(plan: Plan): Promise<Record<string, number>> {
  const stage = await openStage();
  try {
    await crashUnderLoad(stage, plan);
    for (const check of [checkAcknowledged, checkStreams, checkAudit, checkNothingPending, checkProviders])
      await check(stage);
    checkEveryKindSucceeded(stage, plan);
    return {
      kills: plan.kills,
      connectionCuts: plan.kills,
      retries: stage.servers.counts.retries,
      ...countKinds(stage),
    };
  } catch (cause) {
    throw new Error(`The crash run failed with seed ${plan.seed}`, { cause });
  } finally {
    await stage.stop();
  }
}

/** Returns once the load has ended, and the servers have had time to finish what was cut off. */
export async function crashUnderLoad(stage: Stage, plan: Plan) {
  const ended = new AbortController();
  const callers = Array.from({ length: CALLERS }, (_, caller) =>
    keepCalling(stage, `${plan.seed} ${caller}`, ended.signal),
  );
  const work = [...callers, causeFaults(stage, plan, ended.signal)].map((part) => part.finally(() => ended.abort()));
  await Promise.allSettled(work);
  await Promise.all(work);

  ok(stage.servers.counts.unplannedExits === 0, 'A server ended by itself');
  await settle(stage);
}

export function checkEveryKindSucceeded(stage: Stage, { kills }: Plan) {
  for (const [kind, count] of Object.entries(countKinds(stage))) {
    ok(count >= kills * LEAST_OF_EACH_KIND_A_KILL, `Only ${count} ${kind} succeeded`);
  }
}

async function keepCalling(stage: Stage, caller: string, ended: AbortSignal) {
  for (let step = 0; !ended.aborted; step++) {
    const [kind, operate] = chooseFrom(`operation ${step} of ${caller}`, Object.entries(operations));
    const transaction = await operate(stage, chooseFrom(`shop ${step} of ${caller}`, stage.shops));
    if (transaction) stage.acknowledged.push({ kind, ...transaction });
  }
}

async function causeFaults(stage: Stage, { seed, kills }: Plan, ended: AbortSignal) {
  for (let round = 0; round < kills && !ended.aborted; round++) {
    await sleep(chooseNumber(`calm before cut ${round} of ${seed}`, MAX_CALM_MS));
    await stage.cutConnections();
    await sleep(chooseNumber(`calm before kill ${round} of ${seed}`, MAX_CALM_MS));
    await stage.servers.killAndRestart(chooseNumber(`victim ${round} of ${seed}`, 2));
    await checkAudit(stage);
  }
}

async function settle(stage: Stage) {
  for (let step = 0; step < MAX_SETTLING_STEPS && (await countPending(stage)) > 0; step++) {
    stage.clock.advanceMinutes(20);
    await stage.servers.runDueWork();
  }
  for (let step = 0; step < MAX_SETTLING_STEPS && !(await haveStreamsCaughtUp(stage)); step++) await sleep(250);
}

async function haveStreamsCaughtUp({ db, shops }: Stage) {
  const lasts = await db
    .selectFrom('events')
    .select(['merchantId', db.fn.max('number').as('number')])
    .groupBy('merchantId')
    .execute();
  return shops.every(({ id, streams }) => {
    const last = lasts.find(({ merchantId }) => merchantId === id);
    return Object.values(streams).every(({ cursor }) => cursor === last.number);
  });
}

function countKinds({ acknowledged }: Stage) {
  const countOf = (wanted: string) => acknowledged.filter(({ kind }) => kind === wanted).length;
  return Object.fromEntries(Object.keys(operations).map((kind) => [kind, countOf(kind)]));
}
