import Fastify from 'fastify';
import { z } from 'zod';

const TOKEN = 'a-token-for-tests';
const PHONE_NUMBER_ID = '100000000000001';

const parameters = z.tuple([z.strictObject({ type: z.literal('text'), text: z.string().max(15) })]);

const messageSchema = z.strictObject({
  messaging_product: z.literal('whatsapp'),
  recipient_type: z.literal('individual'),
  to: z.string().regex(/^\+\d+$/),
  type: z.literal('template'),
  template: z.strictObject({
    name: z.literal('sign_in_code'),
    language: z.strictObject({ code: z.literal('id') }),
    components: z
      .tuple([
        z.strictObject({ type: z.literal('body'), parameters }),
        z.strictObject({ type: z.literal('button'), sub_type: z.literal('url'), index: z.literal('0'), parameters }),
      ])
      .refine(([body, button]) => body.parameters[0].text === button.parameters[0].text),
  }),
});

/** Speaks as much of the WhatsApp Cloud API as sending an authentication template takes. */
export async function startWhatsappServer() {
  const server = Fastify({ forceCloseConnections: true });
  const codes = new Map<string, string>();
  const plannedFailures: { status: number; code: number }[] = [];

  server.post(`/v25.0/${PHONE_NUMBER_ID}/messages`, (request, reply) => {
    const fail = (status: number, code: number) =>
      reply.status(status).send({ error: { message: 'Not sent', type: 'OAuthException', code } });
    if (request.headers.authorization !== `Bearer ${TOKEN}`) return fail(401, 190);
    const message = messageSchema.safeParse(request.body).data;
    if (!message) return fail(400, 132000);
    const failure = plannedFailures.shift();
    if (failure) return fail(failure.status, failure.code);

    codes.set(message.to, message.template.components[0].parameters[0].text);
    return { contacts: [{ input: message.to, wa_id: message.to.slice(1) }], messages: [{ id: `wamid.${codes.size}` }] };
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    env: { WHATSAPP_URL: `${url}/v25.0`, WHATSAPP_PHONE_NUMBER_ID: PHONE_NUMBER_ID, WHATSAPP_TOKEN: TOKEN },
    /** `phone` is `+628…`. */
    lastCode: (phone: string) => codes.get(phone),
    failNext: (status: number, code: number) => plannedFailures.push({ status, code }),
    stop: () => server.close(),
  };
}
