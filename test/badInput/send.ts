import type { LightMyRequestResponse } from 'fastify';
import type { Api } from '../../server/src/http/api';

/** Turns a body into a request's `headers` and `body`, with the sender's credentials. */
type Sender = (body: unknown) => { headers: object; body?: string | Buffer };

/** Everything in `headers`, `params`, `query` and `body` gets spoiled, one place at a time. */
export type Call = {
  by: Sender;
  headers?: object;
  params?: object;
  query?: object;
  body?: unknown;
  /** The server to call, if not the world's own. */
  http?: Api;
  /** For a route whose status doesn't show whether the call did its work. */
  hasWorked?: (reply: LightMyRequestResponse) => boolean | Promise<boolean>;
};

export function send(http: Api, route: string, call: Call) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)|\*/g, (_, name = '*') => encodeURIComponent(textOf(call.params?.[name])));
  const { headers, body } = call.by(call.body);
  return (call.http ?? http).inject({
    method,
    url: `${path}?${toForm(call.query)}`,
    headers: { ...headers, ...toHeaders(call.headers) },
    body,
    remoteAddress: nextAddress(),
  });
}

/** The app on this user's phone, or on a stranger's. */
export function app(user?: { token: string }): Sender {
  const credentials = user ? { authorization: `Bearer ${user.token}` } : {};
  return (body) => {
    if (body === undefined) return { headers: credentials };
    return { headers: { ...credentials, 'content-type': 'application/json' }, body: toJson(body) };
  };
}

/** `hiddenFields` go with every form, unless the call has its own of that name. */
export function browser(cookie = '', hiddenFields = {}): Sender {
  const headers = { cookie, 'content-type': 'application/x-www-form-urlencoded' };
  return (body) => {
    if (body === undefined) return { headers: { cookie } };
    return { headers, body: Buffer.isBuffer(body) ? body : toForm({ ...hiddenFields, ...body }) };
  };
}

/** Bytes stay as they are. */
export function toJson(body: unknown): Buffer {
  return Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body) ?? '');
}

/** A list becomes a repeated field. */
function toForm(fields: object = {}): string {
  const pairs = Object.entries(fields).flatMap(([name, value]) =>
    [value ?? []].flat().map((one) => [name, textOf(one)]),
  );
  return new URLSearchParams(pairs).toString();
}

function toHeaders(fields: object = {}) {
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, textOf(value)]));
}

function textOf(value: unknown): string {
  return typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? '');
}

let callCount = 0;

/** Each call seems to come from another address, or a rate limit would answer most of them. */
function nextAddress() {
  callCount++;
  return `127.0.${Math.floor(callCount / 256) % 256}.${callCount % 256}`;
}
