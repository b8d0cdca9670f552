import type { Api } from './api';

/**
 * Fastify's `close` waits for open connections. A phone that has lost its signal has none, while its handler may be
 * between a provider's answer and the commit. This makes `close` wait for those too.
 */
export function finishHandlersOnClose(http: Api): void {
  const running = new Set<Promise<unknown>>();

  http.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = function (request, reply): unknown {
      const result = handler.call(this, request, reply);
      if (result instanceof Promise) {
        const forget = (): boolean => running.delete(result);
        running.add(result);
        result.then(forget, forget);
      }
      return result;
    };
  });
  // A connection that is busy when closing begins would otherwise be kept alive after its reply, and be waited for.
  http.addHook('preClose', async () => {
    http.server.keepAliveTimeout = 1;
  });
  http.addHook('onClose', () => Promise.allSettled(running));
}
