import { z } from 'zod';
import { isSerial, normalizeSerial } from '../rules/soundboxSerial';
import { emptySchema, idParamsSchema, idSchema, listOf, problem, timeSchema } from './fields';
import type { Route } from './route';

const soundboxSchema = z.object({
  id: idSchema,
  merchantId: idSchema,
  /** As on its label, such as `7K2M-9XQD-4HTB`. */
  serial: z.string(),
  online: z.boolean(),
  /** Null if it has never connected. */
  lastSeen: timeSchema.nullable(),
});
export type Soundbox = z.infer<typeof soundboxSchema>;

export const soundboxLinkSchema = z.object({
  serial: z
    .string()
    .max(40, problem('not_a_serial'))
    .overwrite(normalizeSerial)
    .refine(isSerial, problem('not_a_serial')),
});

export const listSoundboxesRoute = {
  method: 'GET',
  url: '/soundboxes',
  config: { access: 'owner' },
  schema: { summary: "The shop's soundboxes, in one page", response: { 200: listOf(soundboxSchema) } },
} satisfies Route;

export const linkSoundboxRoute = {
  method: 'POST',
  url: '/soundboxes',
  config: { access: 'owner' },
  schema: { summary: 'Link a soundbox by its serial', body: soundboxLinkSchema, response: { 200: soundboxSchema } },
} satisfies Route;

export const testSoundboxRoute = {
  method: 'POST',
  url: '/soundboxes/:id/test',
  config: { access: 'owner' },
  schema: {
    summary: 'Have a soundbox say a test announcement',
    params: idParamsSchema,
    response: { 200: emptySchema },
  },
} satisfies Route;

export const unlinkSoundboxRoute = {
  method: 'DELETE',
  url: '/soundboxes/:id',
  config: { access: 'owner' },
  schema: {
    summary: 'Unlink a soundbox, so that any shop can link it',
    params: idParamsSchema,
    response: { 200: emptySchema },
  },
} satisfies Route;
