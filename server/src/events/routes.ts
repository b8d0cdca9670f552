import { STREAM_PATH } from '@qris/core/api/stream';
import type { Api } from '../http/api';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import { createFeed } from './createFeed';
import { listenForEvents } from './listenForEvents';
import { serveSocket } from './serveSocket';

export function addStreamRoute(api: Api, services: Services): void {
  const feed = createFeed(services);
  const stop = new AbortController();
  let listening: Promise<void> | undefined;

  api.addHook('onListen', async () => {
    listening = listenForEvents(services, feed, stop.signal);
  });
  api.addHook('onClose', async () => {
    stop.abort();
    await listening;
  });

  api.route({
    method: 'GET',
    url: STREAM_PATH,
    config: { access: 'anyone' }, // The token comes in the first message, which keeps it out of URLs and their logs.
    schema: { summary: "A WebSocket of the shop's events. Send {token, cursor} first." },
    wsHandler: (socket) => serveSocket(services, feed, socket),
    handler() {
      throw new Refusal('invalid_request', { message: 'Connect to this address with a WebSocket' });
    },
  });
}
