import type { LightMyRequestResponse } from 'fastify';
import { setTimeout } from 'node:timers/promises';

/** What a page says of a form that has a bad field. */
export const POINTS_AT_FIELDS = 'Nothing was done. Check the marked fields.';

/** The reply, or null if it doesn't come in time. */
export function awaitReply(call: Promise<LightMyRequestResponse>, patienceMs = 10_000) {
  return Promise.race([call, setTimeout(patienceMs, null, { ref: false })]);
}

/** What is wrong with a reply to bad input. Null if the input was clearly refused, or was taken and may be. */
export function faultOf(reply: LightMyRequestResponse | null, { mustRefuse = false } = {}): string | null {
  if (reply === null) return 'hangs';
  if (reply.statusCode >= 500) return 'fails';
  if (isRateLimited(reply)) return 'was never tried, because of a rate limit';
  if (reply.statusCode < 400) return mustRefuse ? 'is taken' : null;
  return isExplained(reply) ? null : 'refuses without a reason';
}

export function isRateLimited(reply: LightMyRequestResponse): boolean {
  return 'retry-after' in reply.headers;
}

function isExplained(reply: LightMyRequestResponse): boolean {
  if (String(reply.headers['content-type']).includes('json')) {
    // The acquirer is answered in its own protocol.
    return Boolean(reply.json().message ?? reply.json().responseMessage);
  }
  return reply.body.includes(reply.body.includes(POINTS_AT_FIELDS) ? 'class="problem"' : '<h1');
}
