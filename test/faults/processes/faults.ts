import { setTimeout as sleep } from 'node:timers/promises';
import type { Stage } from './openStage';
import { KINDS, operate } from './operations';

/** Time for a request to get as far as the stall. */
const STALL_MS = 600;

/**
 * The moments at which a death does most harm last about a millisecond, and a kill at a random time seldom finds them.
 * So each of these holds the servers' work at one such moment, and gives the function that lets it go on.
 */
const stalls = {
  'before its commits': lockEveryShop,
  'before providers got its calls': ({ providerLine }: Stage) => providerLine.stall('calls'),
  "before it got providers' answers": ({ providerLine }: Stage) => providerLine.stall('answers'),
  'at no chosen moment': () => () => {},
};

export const MOMENTS = Object.keys(stalls);

/** Gives a server one operation of each kind, kills it at this moment of them, and starts it again. */
export async function killServer(stage: Stage, victim: number, moment: string) {
  const { servers, shops } = stage;
  const resume = await stalls[moment](stage);
  const doomed = KINDS.map((kind) => operate(stage, kind, shops[victim], { firstUrl: servers.urlOf(victim) }));

  async function killAndRestart() {
    await sleep(STALL_MS);
    await servers.kill(victim);
    await resume();
    await servers.restart(victim);
  }
  await allEnded([killAndRestart(), ...doomed]);
}

/** Like Promise.all, but a failure leaves nothing running. */
export async function allEnded(work: Promise<unknown>[]) {
  await Promise.allSettled(work);
  await Promise.all(work);
}

/** Whatever moves money locks its merchant first. */
async function lockEveryShop({ db }: Stage) {
  const commit = await db.startTransaction().execute();
  await commit.selectFrom('merchants').select('id').orderBy('id').forNoKeyUpdate().execute();
  return () => commit.rollback().execute();
}
