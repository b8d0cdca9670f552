import cookies from '@fastify/cookie';
import formBody from '@fastify/formbody';
import staticFiles from '@fastify/static';
import { join } from 'node:path';
import type { Api } from '../http/api';
import { protect } from '../http/protect';
import { keyFor } from '../keys';
import type { Services } from '../services';

/** Nothing inline and nothing from another site, so markup that slipped into a page could do nothing. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
];

/** Prepares a scope whose routes answer with pages and take plain forms. `alsoAllowed` widens its policy. */
export async function servePages(scope: Api, services: Services, alsoAllowed: string[] = []): Promise<void> {
  await protect(scope, services);
  scope.removeAllContentTypeParsers();
  await scope.register(formBody);
  await scope.register(cookies, {
    secret: keyFor(services.settings.secret, 'cookies'),
    // Despite their name, these are the defaults of every cookie that is set.
    parseOptions: { httpOnly: true, sameSite: 'lax', secure: services.settings.publicUrl.startsWith('https:') },
  });

  const policy = [...CONTENT_SECURITY_POLICY, ...alsoAllowed].join('; ');
  scope.addHook('onSend', async (_request, reply) => {
    reply.header('content-security-policy', policy);
  });
}

/** Serves the files in `public/`. */
export async function addAssets(scope: Api): Promise<void> {
  await scope.register(staticFiles, { root: join(import.meta.dirname, 'public'), serve: false });
  scope.get<{ Params: { name: string } }>('/assets/:name', { config: { access: 'anyone' } }, (request, reply) =>
    reply.sendFile(request.params.name),
  );
}
