import { fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from '../../../server/src/ports/Clock';
import { bundleServer } from './bundleServer';

const ANSWER_WITHIN_MS = 60_000;
const RETRY_PAUSE_MS = 20;

export type Servers = Awaited<ReturnType<typeof startServers>>;

/** Two server processes on one database, which callers reach by turns. */
export async function startServers(setup: object, clock: Clock) {
  const bundle = await bundleServer();
  const clockOffsetMs = () => clock.now().getTime() - Date.now();
  const counts = { retries: 0, unplannedExits: 0 };
  let turn = 0;

  async function startOne() {
    const env = {
      ...process.env,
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

  const running = await Promise.all([startOne(), startOne()]);
  const nextUrl = () => running[turn++ % running.length].url;

  return {
    counts,
    nextUrl,
    /** Sends the same request again after any failure, as a phone or a provider does, until a server answers it. */
    async post(path: string, request: RequestInit) {
      const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
      while (!signal.aborted) {
        const reply = await postOnce(nextUrl() + path, { ...request, signal }).catch(() => null);
        if (reply && reply.status < 500) return reply;
        counts.retries++;
        await sleep(RETRY_PAUSE_MS);
      }
      throw new Error(`No server answered ${path}`);
    },
    async killAndRestart(index: number) {
      await running[index].kill();
      running[index] = await startOne();
    },
    /** Passes on a move of the clock. */
    async runDueWork() {
      for (const { child } of running) child.send(clockOffsetMs());
      await Promise.all(running.map((server) => server.nextMessage()));
    },
    stop: () => Promise.all(running.map((server) => server.kill())).then(bundle.remove),
  };
}

async function postOnce(url: string, request: RequestInit) {
  const response = await fetch(url, { ...request, method: 'POST', redirect: 'manual' });
  return { status: response.status, text: await response.text() };
}
