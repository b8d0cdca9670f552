import { z } from 'zod';
import { idSchema, timeSchema } from './fields';
import { transactionSchema } from './transactions';

export const STREAM_PATH = '/stream';

/** The server sends something at least this often, so a longer silence means that the socket is dead. */
export const HEARTBEAT_SECONDS = 15;

/** Close codes of our own. After `signedOut` there is no point in reconnecting. */
export const streamCloseCodes = { badHello: 4400, signedOut: 4401 } as const;

/** The phone's first and only message. `cursor` is the last one that it stored, or null to start from now. */
export const helloSchema = z.object({ token: z.string().max(200), cursor: z.int().min(0).nullable() });
export type Hello = z.infer<typeof helloSchema>;

const shopEventSchema = z.discriminatedUnion('type', [
  /** Money arrived by QRIS. This is the one event that is announced. */
  z.object({ type: z.literal('payment'), transaction: transactionSchema }),
  /** Any other transaction was booked, such as a cash sale. */
  z.object({ type: z.literal('transaction'), transaction: transactionSchema }),
  /** An order changed: read it again. */
  z.object({ type: z.literal('qr_order'), id: idSchema }),
  /** The shop's status, profile, pricing, staff, bank accounts or shifts changed: read them again. */
  z.object({ type: z.literal('merchant') }),
  /** A product was added, changed or deleted: fetch the changes. */
  z.object({ type: z.literal('products') }),
  /** An invoice changed. Only the owner gets this. */
  z.object({ type: z.literal('invoice'), id: idSchema }),
]);
export type ShopEvent = z.infer<typeof shopEventSchema>;

/**
 * The server's one kind of message. It answers the hello, carries new events and, with no events, is the heartbeat.
 * Events are numbered for each shop. A member gets only those that its role may see, so numbers can be skipped.
 */
export const streamMessageSchema = z.object({
  events: z.array(z.object({ number: z.int(), event: shopEventSchema })),
  /** Where to resume. */
  cursor: z.int(),
  /** False when another page of missed events follows at once. */
  caughtUp: z.boolean(),
  serverTime: timeSchema,
});
export type StreamMessage = z.infer<typeof streamMessageSchema>;
