import csrfProtection from '@fastify/csrf-protection';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import { keyFor } from '../keys';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import { cookieOptions, CSRF_COOKIE, csrfAudience, SESSION_COOKIE } from './cookies';
import { resumeOperatorSession, type Operator } from './operators/sessions';
import { paths } from './paths';

declare module 'fastify' {
  interface FastifyRequest {
    operator: Operator | null;
  }
}

/** The `config` of every back-office route but sign-in. */
export const forOperators = { access: 'operator' } as const;

/** Sends strangers to sign in, and accepts a POST only from a form that this server gave to this session. */
export async function guardBackOffice(office: Api, services: Services): Promise<void> {
  const { secret } = services.settings;
  await office.register(csrfProtection, {
    cookieKey: CSRF_COOKIE,
    cookieOpts: cookieOptions,
    getUserInfo: csrfAudience,
    csrfOpts: { hmacKey: keyFor(secret, 'back-office forms') },
  });

  office.decorateRequest('operator', null);
  office.addHook('onRequest', async (request, reply) => {
    const token = request.cookies[SESSION_COOKIE];
    request.operator = token ? await resumeOperatorSession(services, token) : null;
    if (!request.operator && request.routeOptions.config.access !== 'anyone') await reply.redirect(paths.signIn, 303);
  });
  office.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'GET' || request.method === 'HEAD') done();
    else office.csrfProtection(request, reply, done);
  });
}

export function operatorOf({ operator }: Pick<FastifyRequest, 'operator'>): Operator {
  if (!operator) throw new Refusal('signed_out');
  return operator;
}
