import type { LightMyRequestResponse } from 'fastify';
import { setTimeout } from 'node:timers/promises';

/** What is wrong with a reply to bad input. Null if the input was taken, or clearly refused. */
export async function faultOf(call: Promise<LightMyRequestResponse>, patienceMs = 10_000): Promise<string | null> {
  const reply = await Promise.race([call, setTimeout(patienceMs, null, { ref: false })]);
  if (reply === null) return 'hangs';
  if (reply.statusCode >= 500) return 'fails';
  return reply.statusCode >= 400 && !isExplained(reply) ? 'refuses without a reason' : null;
}

function isExplained(reply: LightMyRequestResponse): boolean {
  const type = String(reply.headers['content-type']);
  if (!type.includes('json')) return reply.body.includes('<h1');
  // The acquirer is answered in its own protocol.
  return Boolean(reply.json().message ?? reply.json().responseMessage);
}
