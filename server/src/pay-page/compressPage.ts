import type { FastifyReply, FastifyRequest } from 'fastify';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

/** Anything shorter fits in one packet as it is. */
const MIN_LENGTH = 1_024;

/** An invoice of many lines would otherwise be slow on a poor signal. */
export async function compressPage(request: FastifyRequest, reply: FastifyReply, page: unknown): Promise<unknown> {
  const acceptsGzip = request.headers['accept-encoding']?.includes('gzip');
  if (!acceptsGzip || typeof page !== 'string' || page.length < MIN_LENGTH) return page;

  reply.headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
  return promisify(gzip)(page);
}
