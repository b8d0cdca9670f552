import { codeSchema } from '@qris/core/api/auth';
import { requiredTextSchema } from '@qris/core/api/fields';
import { z } from 'zod';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { forOperators } from '../access';
import { cookieOptions, SESSION_COOKIE } from '../cookies';
import { paths } from '../paths';
import { sendPage } from '../sendPage';
import { submitForm } from '../submitForm';
import { operatorEmailSchema } from './credentials';
import { endOperatorSession } from './sessions';
import { signInOperator } from './signInOperator';
import { SignInPage } from './SignInPage';

const MAX_PASSWORD_LENGTH = 200;
/** For each network address. Every try costs an Argon2 hash. */
const SIGN_IN_RATE = { max: 30, timeWindow: '1 minute' };

const signInSchema = z.object({
  email: operatorEmailSchema,
  password: requiredTextSchema(MAX_PASSWORD_LENGTH),
  code: codeSchema,
});

export function addOperatorRoutes(office: Api, services: Services): void {
  office.get(paths.signIn, { config: { access: 'anyone' } }, (request, reply) =>
    request.operator ? reply.redirect(paths.review, 303) : sendPage(reply, <SignInPage />),
  );

  office.post(paths.signIn, { config: { access: 'anyone', rateLimit: SIGN_IN_RATE } }, (_request, reply) =>
    submitForm(reply, {
      schema: signInSchema,
      page: () => <SignInPage />,
      async act(attempt) {
        reply.setCookie(SESSION_COOKIE, await signInOperator(services, attempt), cookieOptions);
        return { goTo: paths.review };
      },
    }),
  );

  office.post(paths.signOut, { config: forOperators }, async (request, reply) => {
    await endOperatorSession(services.db, request.cookies[SESSION_COOKIE] ?? '');
    return reply.clearCookie(SESSION_COOKIE, cookieOptions).redirect(paths.signIn, 303);
  });
}
