import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import { resumeSession, type Member, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

/** Checks every request against its route's `config.access`. A route that states none is closed. */
export function enforceAccess(api: Api, services: Services): void {
  api.decorateRequest('session', null);
  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (request.is404 || access === 'anyone' || access === 'provider' || access === 'operator') return;
    if (access === undefined) throw new Refusal('forbidden');

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.session = token ? await resumeSession(services, token) : null;

    const { member } = sessionOf(request);
    if (access === 'member' && !member) throw new Refusal('forbidden');
    if (access === 'owner' && member?.role !== 'owner') throw new Refusal('forbidden');
  });
}

export function sessionOf({ session }: Pick<FastifyRequest, 'session'>): Session {
  if (!session) throw new Refusal('signed_out');
  return session;
}

export function memberOf(request: Pick<FastifyRequest, 'session'>): Member {
  const { member } = sessionOf(request);
  if (!member) throw new Refusal('forbidden');
  return member;
}
