import { setTimeout as sleep } from 'node:timers/promises';
import { chooseFrom, chooseNumber } from '../../../dev/demo/chance';
import { auditLedger } from '../../../server/src/ledger/auditLedger';
import { checks, countPending } from './checks';
import { allEnded, cutConnections, killServer, MOMENTS } from './faults';
import { loseLastNotifications } from './loseLastNotifications';
import { openStage, type Stage } from './openStage';
import { KINDS, operate } from './operations';
import { waitUntil } from './waitUntil';

/** So that each shop has money to send out, and payments to refund. */
const OPENING_OPERATIONS = ['stickerPayments', 'codePayments', 'codePayments', 'codePayments'];
const CALLERS = 4;
const LOSES_REPLIES_ONE_IN = 4;
const LEAST_OF_EACH_KIND_A_KILL = 2;
const AUDIT_PAUSE_MS = 250;
const MAX_SETTLING_STEPS = 20;

/** The seed chooses the shops, the lost replies and the victims. How they interleave is up to the machine. */
type Plan = { seed: number; kills: number; operationsBetweenFaults?: number; callerPauseMs?: number };

/** Gives counts of what happened, or throws if a check fails. */
export async function runCrashes(plan: Plan): Promise<Record<string, number>> {
  const stage = await openStage();
  try {
    await crashUnderLoad(stage, plan);
    for (const check of Object.values(checks)) await check(stage);
    return {
      ...stage.faults,
      retries: stage.servers.counts.retries,
      audits: stage.audits.length,
      ...Object.fromEntries(KINDS.map((kind) => [kind, countOf(stage, kind)])),
    };
  } catch (cause) {
    throw new Error(`The crash run failed with seed ${plan.seed}`, { cause });
  } finally {
    await stage.stop();
  }
}

/** Returns once the load has ended, and the servers have had time to finish what was cut off. */
export async function crashUnderLoad(stage: Stage, plan: Plan) {
  await Promise.all(stage.shops.map((shop) => takeOpeningPayments(stage, shop)));

  const ended = new AbortController();
  const work = [
    ...Array.from({ length: CALLERS }, (_, caller) => keepCalling(stage, plan, caller, ended.signal)),
    keepAuditing(stage, ended.signal),
    causeFaults(stage, plan, ended.signal).then(() => awaitQuotas(stage, plan, ended.signal)),
  ];
  await allEnded(work.map((part) => part.finally(() => ended.abort())));

  await finishPending(stage);
  await loseLastNotifications(stage);
  await takeAudit(stage);
}

export async function takeAudit({ db, audits }: Stage) {
  audits.push(await auditLedger(db));
}

async function takeOpeningPayments(stage: Stage, shop) {
  for (const kind of OPENING_OPERATIONS) await operate(stage, kind, shop);
}

async function keepCalling(stage: Stage, { seed, callerPauseMs = 0 }: Plan, caller: number, ended: AbortSignal) {
  const firstKind = Math.floor((caller / CALLERS) * KINDS.length);
  for (let step = 0; !ended.aborted; step++) {
    const question = `step ${step} of caller ${caller} of ${seed}`;
    const kind = KINDS[(firstKind + step) % KINDS.length];
    await operate(stage, kind, chooseFrom(`shop for ${question}`, stage.shops), {
      losesReplies: chooseNumber(`replies to ${question}`, LOSES_REPLIES_ONE_IN) === 0,
    });
    await sleep(callerPauseMs);
  }
}

async function keepAuditing(stage: Stage, ended: AbortSignal) {
  while (!ended.aborted) {
    await takeAudit(stage);
    await sleep(AUDIT_PAUSE_MS);
  }
}

async function causeFaults(stage: Stage, { seed, kills, operationsBetweenFaults = 30 }: Plan, ended: AbortSignal) {
  /** It is counted in operations, so that a slow machine does as many as a fast one. */
  async function calm() {
    const end = stage.acknowledged.length + operationsBetweenFaults;
    await waitUntil('more operations were acknowledged', () => stage.acknowledged.length >= end || ended.aborted);
  }

  for (let round = 0; round < kills && !ended.aborted; round++) {
    await calm();
    await cutConnections(stage);
    await calm();
    await killServer(stage, chooseNumber(`victim ${round} of ${seed}`, 2), MOMENTS[round % MOMENTS.length]);
  }
}

/** The load goes on meanwhile, so that no check passes for want of anything to check. */
async function awaitQuotas(stage: Stage, { kills }: Plan, ended: AbortSignal) {
  const quota = kills * LEAST_OF_EACH_KIND_A_KILL;
  for (const kind of KINDS) {
    await waitUntil(`${quota} ${kind} were acknowledged`, () => countOf(stage, kind) >= quota || ended.aborted);
  }
}

function countOf({ acknowledged }: Stage, wantedKind: string) {
  return acknowledged.filter(({ kind }) => kind === wantedKind).length;
}

async function finishPending(stage: Stage) {
  for (let step = 0; step < MAX_SETTLING_STEPS && (await countPending(stage)) > 0; step++) {
    stage.clock.advanceMinutes(20);
    await stage.servers.runDueWork();
  }
}
