import type { FastifyReply } from 'fastify';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { rejectionOfError, rejectionOfInput, type Rejection } from '../web/rejection';
import { CONFIRMATION_COOKIE, cookieOptions } from './cookies';
import { sendPage } from './sendPage';

type Submission<Values> = {
  schema: z.ZodType<Values>;
  /** Does the work, and says where to go next. It says no by throwing a FormProblem or a Refusal. */
  act: (values: Values) => Promise<{ goTo: string; confirmation?: string }>;
  /** The page that holds the form. After a no, it is shown again with what was typed. */
  page: () => ReactElement | Promise<ReactElement>;
};

export async function submitForm<Values>(
  reply: FastifyReply,
  { schema, act, page }: Submission<Values>,
): Promise<void> {
  const { request } = reply;
  async function showAgain(rejection: Rejection): Promise<void> {
    await sendPage(reply.status(422), await page(), rejection);
  }

  const input = schema.safeParse(request.body);
  if (!input.success) return showAgain(rejectionOfInput(request, input.error));

  try {
    const { goTo, confirmation } = await act(input.data);
    if (confirmation) reply.setCookie(CONFIRMATION_COOKIE, confirmation, { ...cookieOptions, signed: true });
    await reply.redirect(goTo, 303);
  } catch (error) {
    const rejection = rejectionOfError(request, error);
    if (!rejection) throw error;
    await showAgain(rejection);
  }
}
