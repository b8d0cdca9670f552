import { idSchema } from '@qris/core/api/fields';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { codeForPayer } from '../features/invoices/codeForPayer';
import type { Api } from '../http/api';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import { forPayers, linkParamsSchema } from './access';
import { findAttempt, type Attempt } from './findAttempt';
import { InvoicePage } from './InvoicePage';
import { invoicePath, orderPath } from './paths';
import { inLanguage, languageOf, sendToPayer } from './reader';
import { readLink, type Link } from './readLink';

/** Holds the order that this browser was last given for one link. */
const ORDER_COOKIE = 'order';
/** Past the next due date of a monthly invoice. */
const ORDER_COOKIE_SECONDS = 45 * 24 * 60 * 60;

const viewSchema = { params: linkParamsSchema };
const paySchema = { params: linkParamsSchema, body: z.object({ orderId: idSchema.optional() }).nullish() };

export function addLinkRoutes(pages: Api, services: Services): void {
  // Chat apps fetch a link to preview it, so this must create nothing.
  pages.get(invoicePath(':token'), { config: forPayers(300), schema: viewSchema }, async (request, reply) => {
    const link = await readLink(services, request.params.token);
    const earlier = await findEarlierAttempt(services, link, request);
    return sendToPayer(reply, <InvoicePage link={link} earlier={earlier} />);
  });

  pages.post(invoicePath(':token'), { config: forPayers(60), schema: paySchema }, async (request, reply) => {
    const { token } = request.params;
    try {
      const order = await codeForPayer(services, token, request.body?.orderId ?? randomUUID());
      reply.setCookie(ORDER_COOKIE, order.id, { path: invoicePath(token), maxAge: ORDER_COOKIE_SECONDS });
      return reply.redirect(inLanguage(orderPath(token, order.id), languageOf(request)), 303);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;

      const link = await readLink(services, token);
      if (link.closure === null) throw error;
      return sendToPayer(
        reply.status(error.status),
        <InvoicePage link={link} earlier={await findEarlierAttempt(services, link, request)} />,
      );
    }
  });
}

async function findEarlierAttempt(
  services: Services,
  link: Link,
  request: Pick<FastifyRequest, 'cookies'>,
): Promise<Attempt | null> {
  const orderId = idSchema.safeParse(request.cookies[ORDER_COOKIE]).data;
  return orderId ? findAttempt(services, link, orderId) : null;
}
