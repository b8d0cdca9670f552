import { ok } from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Servers } from './startServers';

const ANSWER_WITHIN_MS = 60_000;
const RETRY_PAUSE_MS = 20;

/** Sends the same request again after any failure, as a phone or a provider does, until a server answers it. */
export async function postUntilAnswered(servers: Servers, firstUrl: string, path: string, request: RequestInit) {
  const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
  for (let url = firstUrl; !signal.aborted; url = servers.nextUrl()) {
    const reply = await postOnce(url + path, { ...request, signal }).catch(() => null);
    if (reply && reply.status < 500) return reply;

    ok(servers.counts.unplannedExits === 0, 'A server ended by itself');
    servers.counts.retries++;
    await sleep(RETRY_PAUSE_MS);
  }
  throw new Error(`No server answered ${path}`);
}

async function postOnce(url: string, request: RequestInit) {
  const response = await fetch(url, { ...request, method: 'POST', redirect: 'manual' });
  return { status: response.status, text: await response.text() };
}
