import formBody from '@fastify/formbody';
import staticFiles from '@fastify/static';
import { join } from 'node:path';
import type { Api } from '../http/api';
import { protect } from '../http/protect';
import type { Services } from '../services';

/** Nothing inline and nothing from another site, so markup that slipped into a page could do nothing. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Prepares a scope whose routes answer with pages and take plain forms. */
export async function servePages(scope: Api, services: Services): Promise<void> {
  await protect(scope, services);
  scope.removeAllContentTypeParsers();
  await scope.register(formBody);
  scope.addHook('onSend', async (_request, reply) => {
    reply.header('content-security-policy', CONTENT_SECURITY_POLICY);
  });
}

/** Serves the files in `public/`. */
export async function addAssets(scope: Api): Promise<void> {
  await scope.register(staticFiles, { root: join(import.meta.dirname, 'public'), serve: false });
  scope.get<{ Params: { name: string } }>('/assets/:name', { config: { access: 'anyone' } }, (request, reply) =>
    reply.sendFile(request.params.name),
  );
}
