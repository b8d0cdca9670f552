import { awaitReply, isRateLimited, POINTS_AT_FIELDS } from './faultOf';
import type { GoodCalls, Scene } from './scene';
import { send, type Call } from './send';

/**
 * Sends one good call again and again, spoiled in different ways. A call that got past validation may have used up its
 * id, its code or its case, and the next would be refused for that. So it is then set up afresh.
 */
export function createCaller(scene: Scene, route: string, setUp: GoodCalls[string]) {
  let unused: Call | null = null;

  async function goodCall() {
    unused ??= await setUp(scene);
    return unused;
  }

  async function sendOnce(spoil: (call: Call) => Call) {
    const reply = await awaitReply(send(scene.world.server.http, route, spoil(await goodCall())));
    if (!isStillUnused(route, reply)) unused = null;
    return reply;
  }

  return {
    goodCall,
    /** Some rate limits are for each session, and a fresh call has a new one. */
    async send(spoil: (call: Call) => Call) {
      const reply = await sendOnce(spoil);
      return reply && isRateLimited(reply) ? sendOnce(spoil) : reply;
    },
  };
}

function isStillUnused(route: string, reply) {
  if (reply === null || isRateLimited(reply)) return false;
  return route.startsWith('GET') || [400, 404, 413].includes(reply.statusCode) || reply.body.includes(POINTS_AT_FIELDS);
}
