import type { Api } from '../http/api';

/** Goes after the hook that finds the session. A line names the route's pattern, since a URL may be a secret. */
export function logRequests(api: Api): void {
  api.addHook('onRequest', (request, _reply, done) => {
    const merchantId = request.session?.member?.merchantId;
    if (merchantId) request.log = request.log.child({ merchantId });
    done();
  });

  api.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const level = routeOptions.url?.startsWith('/health') ? 'debug' : 'info';
    log[level]({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'Answered');
    done();
  });
}
