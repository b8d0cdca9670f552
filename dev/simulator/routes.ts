import { phoneSchema, positiveRupiahSchema, requiredTextSchema, typedRupiahSchema } from '@qris/core/api/fields';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { nextOutcomeSchema, setNextOutcome } from './nextOutcomes';
import type { OutsideWorld } from './OutsideWorld';

/** The clock never goes back, so one slip of a finger may move it by a year at most. */
const MAX_ADVANCE_MINUTES = 366 * 24 * 60;

const otpQuerySchema = z.object({ phone: phoneSchema });
const clockSchema = z.object({ advanceMinutes: z.number().min(0).max(MAX_ADVANCE_MINUTES) });
/** Any object: whether a notice is well formed is for the server to say. */
const noticeSchema = z.looseObject({});
const soundboxSchema = z.object({ on: z.boolean() });
const acquirerSchema = z.object({ down: z.boolean() });
const applicationSchema = z.object({
  name: requiredTextSchema(200),
  city: requiredTextSchema(200),
  postalCode: z
    .string()
    .regex(/^\d{5}$/)
    .default('10110'),
  mcc: z
    .string()
    .regex(/^\d{4}$/)
    .default('5999'),
});
const paySchema = z.object({
  payload: z.string(),
  amount: z.coerce.string().pipe(typedRupiahSchema).pipe(positiveRupiahSchema).optional(),
  late: z.boolean().default(false),
  notify: z.boolean().default(true),
});

export function registerRoutes(simulator: FastifyInstance, world: OutsideWorld): void {
  const routes = simulator.withTypeProvider<ZodTypeProvider>();

  routes.get('/otp', { schema: { querystring: otpQuerySchema } }, ({ query }, reply) => {
    const code = world.otpSender.lastCode(query.phone);
    if (code === undefined) {
      return reply.code(404).send({ code: 'not_found', message: 'No code has been sent to this number' });
    }
    return reply.send({ code });
  });

  routes.get('/codes', () => ({
    items: world.gateway.books.openOrders().map((order) => ({
      payload: order.payload,
      amount: order.amount,
      merchantName: order.merchantName,
      nmid: order.nmid,
      orderRef: order.orderReference,
      expiresAt: order.expiresAt,
    })),
  }));

  routes.post('/notices', { schema: { body: noticeSchema } }, ({ body }, reply) => relayNotice(world, body, reply));

  routes.post('/pay', { schema: { body: paySchema } }, async ({ body }, reply) => {
    // The notice is sent as a step of its own, so that the server's status can be relayed.
    const notice = await world.gateway.pay({ ...body, notify: false });
    return body.notify ? relayNotice(world, notice, reply) : notice;
  });

  routes.post('/next-outcome', { schema: { body: nextOutcomeSchema } }, ({ body }) => {
    setNextOutcome(world, body);
    return body;
  });

  routes.post('/acquirer', { schema: { body: acquirerSchema } }, ({ body }) => {
    if (body.down) world.gateway.goDown();
    else world.gateway.comeBack();
    return body;
  });

  routes.post('/merchants', { schema: { body: applicationSchema } }, ({ body }) => world.gateway.enrol(body));

  routes.get('/operator', () => world.backOffice.credentials());

  routes.get('/soundbox', () => ({ serial: world.soundbox.credentials.serial, said: world.soundbox.said }));

  routes.post('/soundbox', { schema: { body: soundboxSchema } }, ({ body }) => {
    if (body.on) world.soundbox.switchOn();
    else world.soundbox.switchOff();
    return body;
  });

  routes.post('/clock', { schema: { body: clockSchema } }, async ({ body }) => {
    world.clock.advanceMinutes(body.advanceMinutes);
    await world.runDueWork();
    return { now: world.clock.now() };
  });
}

async function relayNotice(world: OutsideWorld, notice: object, reply: FastifyReply): Promise<object> {
  const status = await world.gateway.sendNotice(notice);
  reply.code(status);
  return status === 200 ? notice : { code: 'notice_refused', message: `The server answered the notice with ${status}` };
}
