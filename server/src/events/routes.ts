import { STREAM_PATH } from '@qris/core/api/stream';
import type { Api } from '../http/api';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import type { Feed } from './createFeed';
import { serveSocket } from './serveSocket';

export function addStreamRoute(api: Api, services: Services, feed: Feed): void {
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
