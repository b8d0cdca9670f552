import type { IncomingCall, Reply } from '../ports/Webhook';
import type { Api } from './api';

/** Adds a route for a provider to call. Its body stays as bytes, since those are what was signed. */
export function addWebhook(api: Api, url: string, answer: (call: IncomingCall) => Promise<Reply>): void {
  api.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

    scope.post<{ Body: Buffer | undefined }>(
      url,
      { config: { access: 'provider' }, schema: { hide: true } },
      async (request, reply) => {
        const call = { path: request.url, headers: request.headers, body: request.body ?? Buffer.alloc(0) };
        const { status, headers, body } = await answer(call);
        return reply.status(status).headers(headers).send(body);
      },
    );
  });
}
