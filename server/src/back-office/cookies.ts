import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyRequest } from 'fastify';
import { BACK_OFFICE_PATH } from './paths';

export const SESSION_COOKIE = 'operator';
export const CSRF_COOKIE = 'csrf';
/** Carries a form's confirmation across its redirect. */
export const CONFIRMATION_COOKIE = 'confirmation';

export const cookieOptions: CookieSerializeOptions = { path: BACK_OFFICE_PATH };

/** Whom a CSRF token is good for. The library refuses an empty name. */
export function csrfAudience(request: FastifyRequest): string {
  return request.cookies[SESSION_COOKIE] || 'signed out';
}
