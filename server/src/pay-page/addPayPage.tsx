import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';
import type { Api } from '../http/api';
import { toRefusal } from '../http/replyToError';
import type { Services } from '../services';
import { servePages } from '../web/servePages';
import { addAttemptRoutes } from './attemptRoutes';
import { Layout } from './Layout';
import { addLinkRoutes } from './linkRoutes';
import { Explanation } from './parts';
import { sendToPayer, useReader } from './reader';

/** The pages behind an invoice's link. A payer has no account: holding the link is the only permission. */
export async function addPayPage(pages: Api, services: Services): Promise<void> {
  await servePages(pages, services, ["script-src 'self'", "connect-src 'self'"]);
  pages.setErrorHandler(showError);
  addLinkRoutes(pages, services);
  addAttemptRoutes(pages, services);
}

function showError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const isDamagedLink = error.validationContext === 'params';
  const status = isDamagedLink ? 404 : (toRefusal(error)?.status ?? 500);
  if (status === 500) request.log.error({ err: error, route: request.routeOptions.url }, 'The pay page failed');
  return sendToPayer(reply.status(status), <ErrorPage status={status} />);
}

function ErrorPage({ status }: { status: number }): ReactElement {
  const { text } = useReader();
  const explanation = { 404: text.unknownLink, 429: text.busy }[status] ?? text.failed;
  return (
    <Layout>
      <Explanation {...explanation} />
    </Layout>
  );
}
