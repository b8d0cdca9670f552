import { z } from 'zod';
import {
  emptySchema,
  idParamsSchema,
  idSchema,
  listOf,
  nameSchema,
  pageQuerySchema,
  positiveRupiahSchema,
  rupiahSchema,
  timeSchema,
} from './fields';
import type { Route } from './route';

export const MAX_MOVEMENTS = 200;
export const MAX_MOVEMENT_NOTE_LENGTH = 80;

/** Cash put into the drawer or taken out of it, other than for a sale. */
const movementSchema = z.object({
  id: idSchema,
  direction: z.enum(['in', 'out']),
  amount: positiveRupiahSchema,
  note: nameSchema(MAX_MOVEMENT_NOTE_LENGTH),
  createdAt: timeSchema,
});
export type CashMovement = z.infer<typeof movementSchema>;

/** All that a phone knows of a shift. The phone keeps it, so a shift opens and closes with no signal. */
export const shiftRecordSchema = z.object({
  id: idSchema,
  /** Whose shift it is. Another member of the shop may be the one to send it. */
  cashierUid: idSchema,
  openedAt: timeSchema,
  openingFloat: rupiahSchema,
  movements: z.array(movementSchema).max(MAX_MOVEMENTS),
  /** Null while the shift is open. */
  closing: z.object({ closedAt: timeSchema, counted: rupiahSchema }).nullable(),
});
export type ShiftRecord = z.infer<typeof shiftRecordSchema>;

const shiftSchema = shiftRecordSchema.extend({
  /** Empty for the owner. */
  cashierName: z.string(),
  /** The cashier's cash sales during the shift, however late they were synced, but for those voided before it closed. */
  cashSales: z.object({ count: z.int(), total: z.int() }),
  /** As on Home: `cashSales` includes the sales of the queue `queueId` up to this position. */
  queuePosition: z.int(),
});
export type Shift = z.infer<typeof shiftSchema>;

const queueQuerySchema = z.object({ queueId: idSchema.optional() });

const shiftFilterSchema = pageQuerySchema.extend({ ...queueQuerySchema.shape, cashierUid: idSchema.optional() });
export type ShiftFilter = z.infer<typeof shiftFilterSchema>;

export const recordShiftRoute = {
  method: 'POST',
  url: '/shifts',
  config: { access: 'member' },
  schema: {
    summary: 'Send a shift whole, as often as it changes. New movements are added, and the first closing stands.',
    body: shiftRecordSchema,
    response: { 200: emptySchema },
  },
} satisfies Route;

export const listShiftsRoute = {
  method: 'GET',
  url: '/shifts',
  config: { access: 'member' },
  schema: {
    summary: "Shifts, newest first: everyone's for the owner, and a cashier's own",
    querystring: shiftFilterSchema,
    response: { 200: listOf(shiftSchema) },
  },
} satisfies Route;

export const getShiftRoute = {
  method: 'GET',
  url: '/shifts/:id',
  config: { access: 'member' },
  schema: {
    summary: 'One shift',
    params: idParamsSchema,
    querystring: queueQuerySchema,
    response: { 200: shiftSchema },
  },
} satisfies Route;
