import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { SERVER_TIME_HEADER } from '@qris/core/api/route';
import type { Services } from '../services';
import type { Api } from './api';

/** For each session, or each address without one, in each process. Carriers put many phones behind one address. */
const MAX_REQUESTS_A_MINUTE = 6_000;

/** What every route that people call has in common: safe headers, compression, a rate limit and the server's time. */
export async function protect(api: Api, { clock }: Services): Promise<void> {
  await api.register(helmet);
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await api.register(rateLimit, {
    max: MAX_REQUESTS_A_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.session?.id ?? request.ip,
  });
  api.addHook('onSend', async (_request, reply) => {
    reply.header(SERVER_TIME_HEADER, clock.now().toISOString());
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
  });
}
