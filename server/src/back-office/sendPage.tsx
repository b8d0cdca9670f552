import type { FastifyReply } from 'fastify';
import { createContext, type ReactElement } from 'react';
import { sendDocument } from '../web/Document';
import { RejectionContext, type Rejection } from '../web/rejection';
import { CONFIRMATION_COOKIE, cookieOptions, csrfAudience } from './cookies';
import type { Operator } from './operators/sessions';

/** What the layout and the forms need to know of the request. */
type Visit = { url: string; operator: Operator | null; csrfToken: string; confirmation: string | null };

export const VisitContext = createContext<Visit>({ url: '', operator: null, csrfToken: '', confirmation: null });

export function sendPage(reply: FastifyReply, page: ReactElement, rejection: Rejection | null = null): FastifyReply {
  const { url, operator } = reply.request;
  const csrfToken = reply.generateCsrf({ userInfo: csrfAudience(reply.request) });
  return sendDocument(
    reply,
    <VisitContext value={{ url, operator, csrfToken, confirmation: takeConfirmation(reply) }}>
      <RejectionContext value={rejection}>{page}</RejectionContext>
    </VisitContext>,
  );
}

function takeConfirmation(reply: FastifyReply): string | null {
  const cookie = reply.request.cookies[CONFIRMATION_COOKIE];
  if (!cookie) return null;
  reply.clearCookie(CONFIRMATION_COOKIE, cookieOptions);
  return reply.unsignCookie(cookie).value;
}
