import type { Access } from '@qris/core/api/route';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';

/** Fastify, with requests and replies typed by a route's zod schemas. */
export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. A `provider` route checks a signature itself, and the back office checks `operator`. */
    access?: Access | 'provider' | 'operator';
  }
}
