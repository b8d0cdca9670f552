import { sql } from 'kysely';
import { z } from 'zod';
import type { Services } from '../services';
import type { Api } from './api';

const healthSchema = z.object({ status: z.enum(['ok', 'database_unreachable']) });

export function addHealthRoutes(api: Api, { db, log }: Services): void {
  api.route({
    method: 'GET',
    url: '/health/live',
    config: { access: 'anyone' },
    schema: {
      summary: 'Whether this process is running, whatever the state of the database',
      response: { 200: healthSchema },
    },
    handler: () => ({ status: 'ok' as const }),
  });
  api.route({
    method: 'GET',
    url: '/health',
    config: { access: 'anyone' },
    schema: { summary: 'Whether this process can serve', response: { 200: healthSchema, 503: healthSchema } },
    async handler(_request, reply) {
      try {
        await sql`select 1`.execute(db);
      } catch (error) {
        log.warn(error, "The health check couldn't reach the database");
        return reply.status(503).send({ status: 'database_unreachable' });
      }
      return reply.send({ status: 'ok' });
    },
  });
}
