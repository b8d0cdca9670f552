import { signInToBackOffice } from '../../support/backOffice';
import type { World } from '../../support/world';

/** Gives a function that sends one of the back office's forms, and gives the status. It loads no page afterwards. */
export async function signInOperator(world: World) {
  const { cookies, get } = await signInToBackOffice(world);
  const { html } = await get('/back-office/cases');
  const [, csrfToken] = /name="_csrf" value="([^"]+)"/.exec(html);
  const headers = { cookie: [...cookies.values()].join('; '), 'content-type': 'application/x-www-form-urlencoded' };

  return async (path: string, form: object) => {
    // Hours go by between forms, and signing in for each would meet the limit on tries, which counts real minutes.
    const now = world.clock.now();
    await world.db.updateTable('operatorSessions').set({ createdAt: now, lastUsedAt: now }).execute();

    const payload = new URLSearchParams({ _csrf: csrfToken, ...form }).toString();
    const reply = await world.server.http.inject({ method: 'POST', url: `/back-office${path}`, headers, payload });
    return reply.statusCode;
  };
}
