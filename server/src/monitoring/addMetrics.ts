import { createHash, timingSafeEqual } from 'node:crypto';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Api } from '../http/api';
import { Refusal } from '../Refusal';
import type { Services } from '../services';

const FOLLOWED_UP = ['qrOrders', 'topups', 'withdrawals', 'refunds', 'outgoingMail'] as const;

/** Serves this process's figures to Prometheus, which must show the token. */
export function addMetrics(api: Api, services: Services, token: string): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  measureRequests(api, registry);
  const readBacklogs = measureBacklogs(services, registry);

  api.get('/metrics', { config: { access: 'anyone' }, schema: { hide: true } }, async (request, reply) => {
    if (!timingSafeEqual(digestOf(request.headers.authorization ?? ''), digestOf(`Bearer ${token}`))) {
      throw new Refusal('forbidden');
    }
    // The other figures matter most when the database is down.
    await readBacklogs().catch((error: unknown) => request.log.warn(error, "Couldn't measure the backlogs"));
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}

function measureRequests(api: Api, registry: Registry): void {
  const seconds = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  api.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    seconds.observe({ method, route: routeOptions.url ?? 'none', status: statusCode }, elapsedTime / 1000);
    done();
  });

  const sockets: Gauge = new Gauge({
    name: 'qris_open_sockets',
    help: 'Phones and soundboxes connected to this process',
    registers: [registry],
    collect: () => sockets.set(api.websocketServer.clients.size),
  });
}

function measureBacklogs({ db, clock }: Services, registry: Registry): () => Promise<void> {
  const openCases = new Gauge({ name: 'qris_open_cases', help: 'Cases that await an operator', registers: [registry] });
  const delay = new Gauge({
    name: 'qris_follow_up_delay_seconds',
    help: 'How long the most overdue poll or mail has waited past its time',
    labelNames: ['kind'],
    registers: [registry],
  });

  return async () => {
    const cases = db.selectFrom('cases').select(db.fn.countAll<number>().as('count')).where('closedAt', 'is', null);
    openCases.set((await cases.executeTakeFirstOrThrow()).count);

    const now = clock.now();
    for (const kind of FOLLOWED_UP) {
      const due = db.selectFrom(kind).select('nextCheckAt').where('nextCheckAt', '<=', now);
      const oldest = await due.orderBy('nextCheckAt').limit(1).executeTakeFirst();
      delay.set({ kind }, (now.getTime() - (oldest?.nextCheckAt ?? now).getTime()) / 1000);
    }
  };
}

function digestOf(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
