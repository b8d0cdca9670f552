import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { toRefusal } from '../http/replyToError';
import { Banner } from '../web/parts';
import { Layout } from './Layout';
import { BACK_OFFICE_PATH } from './paths';
import { sendPage } from './sendPage';

const STALE_FORM = {
  status: 403,
  message: 'This form is out of date, so nothing was done. Reload its page and try again.',
};
const OUR_FAULT = { status: 500, message: 'Something went wrong on our side. Try again.' };

export function showError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = error.code?.startsWith('FST_CSRF') ? STALE_FORM : toRefusal(error);
  if (!refusal) request.log.error({ err: error, route: request.routeOptions.url }, 'A page failed');

  const { status, message } = refusal ?? OUR_FAULT;
  return sendPage(
    reply.status(status),
    <Layout title="That didn't work">
      <Banner tone="failed">{message}</Banner>
      <a href={BACK_OFFICE_PATH}>Back to the start</a>
    </Layout>,
  );
}
