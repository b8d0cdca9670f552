import { refusalSchema } from '@qris/core/api/refusals';
import { SERVER_TIME_HEADER } from '@qris/core/api/route';
import type { z } from 'zod';
import type { Device } from '../device/Device';
import { createCallReporter, type CalledRoute } from '../monitoring/createCallReporter';
import type { Connection } from './connection';
import { NetworkError, Refusal, ServerError } from './errors';
import { pathOf, type ApiRequest, type TypedRoute, type UrlFields } from './request';

/** Longer than the server waits for a provider, so that its "still being prepared" arrives in time. */
const TIMEOUT_MILLISECONDS = 20_000;

export type Api = {
  call: <Reply, Params extends UrlFields = never, Query extends UrlFields = never, Body = never>(
    route: TypedRoute<Reply, Params, Query, Body>,
    request?: NoInfer<ApiRequest<Params, Query, Body>>,
  ) => Promise<Reply>;
  /** The server's time, in milliseconds since 1970. */
  now: () => number;
  connection: Connection;
};

type Credentials = {
  token: () => string | undefined;
  onSessionEnded: () => void;
};

type HttpRequest = { method: string; headers: Record<string, string>; body: string | undefined };
type HttpReply = { status: number; text: string; serverTime: string };

export function createApi(device: Device, connection: Connection, credentials: Credentials): Api {
  const reportFailure = createCallReporter(device);

  async function send(route: CalledRoute, path: string, request: HttpRequest): Promise<HttpReply> {
    const sentAt = device.clock.now();
    try {
      const reply = await fetchInTime(device, path, request);
      connection.noteReply(reply.serverTime, sentAt);
      return reply;
    } catch {
      // Having no signal is no fault, and one report tells of a whole outage.
      if (device.connected.get() && !connection.offline.get()) reportFailure(route, 'No reply came');
      connection.noteNoReply(sentAt);
      throw new NetworkError();
    }
  }

  function read<Body>(route: CalledRoute, schema: z.ZodType<Body>, { text }: HttpReply): Body {
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      reportFailure(route, "The reply couldn't be read");
      throw new ServerError(`${route.method} ${route.url} gave an unreadable reply`);
    }
  }

  return {
    connection,
    now: () => connection.toServerTime(device.clock.now()),
    async call(route, request = {}) {
      const token = credentials.token();
      const reply = await send(route, pathOf(route.url, request), httpRequestOf(route.method, token, request.body));
      if (reply.status === 200) {
        return read(route, route.schema.response[200], reply);
      }
      if (reply.status >= 500) {
        reportFailure(route, `The server answered ${reply.status}`);
        throw new ServerError(`${route.method} ${route.url} answered ${reply.status}`);
      }

      const refusal = new Refusal(read(route, refusalSchema, reply));
      // A slow refusal of an earlier session's token must not end the present session.
      if (refusal.code === 'signed_out' && token === credentials.token()) {
        credentials.onSessionEnded();
      }
      throw refusal;
    },
  };
}

function httpRequestOf(method: string, token: string | undefined, body: unknown): HttpRequest {
  const headers: Record<string, string> = {};
  if (token !== undefined) {
    headers.authorization = `Bearer ${token}`;
  }
  if (body !== undefined) {
    headers['content-type'] = 'application/json';
  }
  return { method, headers, body: JSON.stringify(body) };
}

async function fetchInTime(device: Device, path: string, request: HttpRequest): Promise<HttpReply> {
  const timeout = new AbortController();
  const stopTimer = device.clock.after(TIMEOUT_MILLISECONDS, () => timeout.abort());
  try {
    const response = await fetch(device.serverUrl + path, { ...request, signal: timeout.signal });
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (serverTime === null) {
      throw new Error("A proxy or a Wi-Fi's sign-in page answered in the server's place");
    }
    return { status: response.status, text: await response.text(), serverTime };
  } finally {
    stopTimer();
  }
}
