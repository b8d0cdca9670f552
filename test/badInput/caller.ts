import { randomInt, randomUUID } from 'node:crypto';
import { NOTICE_PATH } from '../../server/src/ports/PaymentGateway';
import { startSession } from '../../server/src/sessions/sessions';
import { signInToBackOffice } from '../support/backOffice';
import { createClient } from '../support/client';
import { PIN } from '../support/pin';
import type { Shop } from '../support/shop';
import type { World } from '../support/world';

export type Parts = { params: object; query: object; body?: unknown };

/** Stands for a new id in each call, so that no call is taken for a retry of the one before. */
export const NEW_ID = 'new id';
/** Stands for a verifier of the calling session. */
export const PIN_VERIFIER = 'pin verifier';

/** Calls a route as its proper user would: the shop's owner, an operator, a payer or the acquirer. */
export async function createCaller(world: World, shop: Shop) {
  const operator = await signInToBackOffice(world);
  const [, csrfToken] = /name="_csrf" value="([^"]+)"/.exec((await operator.get('/back-office')).html);

  let pinVerifier = '';

  async function callerOf(route: string) {
    const [method, pattern] = route.split(' ');
    const token = await startSession(world.db, shop.owner.uid, world.clock.now());
    if (route === 'POST /topups')
      pinVerifier = (await createClient(world.url, token).post('/pin/verifier', { pin: PIN })).body.token;

    return async ({ params, query, body }: Parts) => {
      const bearer = route === 'POST /merchant/application' ? (await world.signInNewUser()).token : token;
      const credentials = { authorization: `Bearer ${bearer}`, cookie: [...operator.cookies.values()].join('; ') };
      const path = pattern.replace(/:(\w+)/g, (_, name) => encode({ '': params?.[name] }).slice(1));
      const content = method === 'GET' || body === undefined ? {} : contentOf(pattern, body);
      const headers = { ...credentials, ...content.headers };
      // Each call comes from another address, or a rate limit would answer most of them.
      const remoteAddress = `127.0.${randomInt(256)}.${randomInt(256)}`;
      return world.server.http.inject({
        method,
        url: `${path}?${encode(query)}`,
        headers,
        body: content.body,
        remoteAddress,
      });
    };
  }

  function contentOf(pattern: string, body: unknown) {
    if (/^\/(back-office|pay)\//.test(pattern)) {
      return {
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        body: `_csrf=${csrfToken}&${encode(body)}`,
      };
    }
    const json = JSON.stringify(body);
    if (pattern === NOTICE_PATH)
      return world.gateway.signNotice(JSON.parse(json.replace(NEW_ID, String(randomInt(1e12)))));
    return {
      headers: { 'content-type': 'application/json' },
      body: json.replace(NEW_ID, randomUUID()).replace(PIN_VERIFIER, pinVerifier),
    };
  }

  return { callerOf, operator };
}

/** A list becomes a repeated field. */
function encode(fields: unknown): string {
  const textOf = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value));
  const pairs = Object.entries(fields ?? {}).flatMap(([name, value]) =>
    [value ?? []].flat().map((one) => [name, textOf(one)]),
  );
  return new URLSearchParams(pairs).toString();
}
