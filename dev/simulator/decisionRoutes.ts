import { requiredTextSchema } from '@qris/core/api/fields';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { MAX_REFUSAL_LENGTH } from './nextOutcomes';
import type { OutsideWorld } from './OutsideWorld';

const accountSchema = z.object({ accountNumber: z.string().regex(/^\d+$/), accountName: requiredTextSchema(100) });
const verdictSchema = z.object({
  reference: z.string(),
  succeeds: z.boolean(),
  message: requiredTextSchema(MAX_REFUSAL_LENGTH).optional(),
});
const topupVerdictSchema = verdictSchema.extend({ report: z.boolean().optional() });

export function registerDecisionRoutes(simulator: FastifyInstance, { gateway, biller }: OutsideWorld): void {
  const routes = simulator.withTypeProvider<ZodTypeProvider>();

  routes.post('/accounts', { schema: { body: accountSchema } }, ({ body }) => {
    gateway.banks.setAccountName(body.accountNumber, body.accountName);
    return body;
  });

  routes.get('/undecided', () => ({
    codes: gateway.stalledCodes.undecided(),
    refunds: gateway.refunds.list('pending'),
    payouts: gateway.banks.payouts('pending'),
    topups: biller.books.purchases('pending'),
  }));

  routes.post('/codes/settle', { schema: { body: verdictSchema } }, ({ body }) => {
    gateway.stalledCodes.settle(body.reference, body.succeeds ? 'allowed' : 'refused', body.message);
    return body;
  });

  routes.post('/refunds/settle', { schema: { body: verdictSchema } }, ({ body }) => {
    gateway.refunds.settle(body.reference, body.succeeds ? 'completed' : 'failed');
    return body;
  });

  routes.post('/payouts/settle', { schema: { body: verdictSchema } }, ({ body }) => {
    gateway.banks.settle(body.reference, body.succeeds ? 'completed' : 'failed', body.message);
    return body;
  });

  routes.post('/topups/settle', { schema: { body: topupVerdictSchema } }, async ({ body }) => {
    await biller.settle(body.reference, body.succeeds ? 'success' : 'failed', body);
    return body;
  });
}
