import { sql } from 'kysely';
import type { Stage } from './openStage';
import { KINDS, operate } from './operations';
import { connectionNameOf } from './startServers';
import { waitUntil } from './waitUntil';

/** One for each kind but the refund, which may find nothing to refund. A server's pool holds ten. */
const COMMITS_TO_HOLD = 9;

/**
 * The moments at which a death does most harm last about a millisecond, and a kill at a random time seldom finds them.
 * So each of these holds the servers' work at one such moment. It says when that `isReached`, and can `resume`.
 */
const stalls = {
  'before its commits': stallCommits,
  'before providers got its calls': (stage: Stage) => stallProviders(stage, 'calls'),
  "before it got providers' answers": (stage: Stage) => stallProviders(stage, 'answers'),
  'at no chosen moment': stallNothing,
};

export const MOMENTS = Object.keys(stalls);

/** Gives a server one operation of each kind, kills it at this moment of them, and starts it again. */
export async function killServer(stage: Stage, victim: number, moment: string) {
  const { servers, shops } = stage;
  const { isReached, resume } = await stalls[moment](stage, victim);
  const doomed = KINDS.map((kind) => operate(stage, kind, shops[victim], { firstUrl: servers.urlOf(victim) }));

  async function killAndRestart() {
    try {
      await waitUntil(`a server could be killed ${moment}`, isReached);
      await servers.kill(victim);
      stage.faults.kills++;
    } finally {
      await resume();
    }
    await servers.restart(victim);
  }
  await allEnded([killAndRestart(), ...doomed]);
}

/** Cuts every connection of the servers to the database. */
export async function cutConnections({ db, faults }: Stage) {
  const { rows } = await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'
      and application_name <> current_setting('application_name')`.execute(db);
  if (rows.length > 0) faults.connectionCuts++;
}

/** Like Promise.all, but a failure leaves nothing running. */
export async function allEnded(work: Promise<unknown>[]) {
  await Promise.allSettled(work);
  await Promise.all(work);
}

/** Whatever moves money locks its merchant first. */
async function stallCommits({ db }: Stage, victim: number) {
  const commit = await db.startTransaction().execute();
  await commit.selectFrom('merchants').select('id').orderBy('id').forNoKeyUpdate().execute();

  const waitingCommits = sql`
    select pid from pg_stat_activity
    where datname = current_database() and application_name = ${connectionNameOf(victim)} and wait_event_type = 'Lock'`;
  return {
    isReached: async () => (await waitingCommits.execute(db)).rows.length >= COMMITS_TO_HOLD,
    resume: () => commit.rollback().execute(),
  };
}

/** An operation that calls no provider soon ends, so those that are left are all held. */
function stallProviders(stage: Stage, direction: 'calls' | 'answers') {
  const resume = stage.providerLine.stall(direction);
  return { isReached: () => stage.providerLine.heldOperations >= stage.operationsUnderWay, resume };
}

/** Some operations end, and the kill finds the others wherever they are. */
function stallNothing({ acknowledged }: Stage) {
  const end = acknowledged.length + KINDS.length / 2;
  return { isReached: () => acknowledged.length >= end, resume() {} };
}
