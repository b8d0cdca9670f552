import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Clock } from '../../../server/src/ports/Clock';
import { bundleServer } from './bundleServer';

export type Servers = Awaited<ReturnType<typeof startServers>>;

/** What PostgreSQL calls the connections of this server's pool. */
export const connectionNameOf = (index: number) => `server ${index}`;

/** Two server processes on one database, which callers reach by turns. */
export async function startServers(setup: object, clock: Clock) {
  const bundle = await bundleServer();
  const clockOffsetMs = () => clock.now().getTime() - Date.now();
  const counts = { retries: 0, unplannedExits: 0 };
  let turn = 0;

  async function startOne(index: number) {
    const env = {
      ...process.env,
      PGAPPNAME: connectionNameOf(index),
      SERVER_SETUP: JSON.stringify(setup),
      CLOCK_OFFSET_MS: String(clockOffsetMs()),
    };
    const child = fork(bundle.path, { env, execArgv: [] });
    const exited = once(child, 'exit').then(() => {
      if (!child.killed) counts.unplannedExits++;
    });

    async function nextMessage() {
      const received = await Promise.race([once(child, 'message'), exited]);
      if (!received) throw new Error('A server ended by itself');
      return received[0];
    }
    function kill() {
      child.kill('SIGKILL');
      return exited;
    }
    return { child, kill, nextMessage, url: await nextMessage() };
  }

  const running = await Promise.all([startOne(0), startOne(1)]);

  return {
    counts,
    nextUrl: () => running[turn++ % running.length].url,
    urlOf: (index: number) => running[index].url,
    pidOf: (index: number) => running[index].child.pid,
    kill: (index: number) => running[index].kill(),
    async restart(index: number) {
      running[index] = await startOne(index);
    },
    /** Passes on a move of the clock. */
    async runDueWork() {
      for (const { child } of running) child.send(clockOffsetMs());
      await Promise.all(running.map((server) => server.nextMessage()));
    },
    stop: () => Promise.all(running.map((server) => server.kill())).then(bundle.remove),
  };
}
