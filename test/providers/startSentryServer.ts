import Fastify from 'fastify';

/** Takes Sentry's envelopes, and keeps the events in them. */
export async function startSentryServer() {
  const server = Fastify({ forceCloseConnections: true });
  const events: object[] = [];

  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));
  server.post('/api/1/envelope/', (request) => {
    const [, , event] = String(request.body).split('\n');
    events.push(JSON.parse(String(event)));
    return {};
  });
  const { host } = new URL(await server.listen({ host: '127.0.0.1', port: 0 }));

  return { env: { SENTRY_DSN: `http://key@${host}/1` }, events, stop: () => server.close() };
}
