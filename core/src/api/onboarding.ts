import { z } from 'zod';
import { isIdNumber, withoutSeparators } from '../rules/identity';
import { idSchema, nameSchema, problem, textSchema } from './fields';
import { MAX_NAME_LENGTH, merchantSchema, profileSchema } from './merchant';
import type { Route } from './route';

const typedIdNumberSchema = z.string().max(40, problem('not_an_id_number')).overwrite(withoutSeparators);

/** The owner's NIK, as its 16 digits. */
export const idNumberSchema = typedIdNumberSchema
  .min(1, problem('required'))
  .refine(isIdNumber, problem('not_an_id_number'));

/** Case and spaces don't matter. Empty means no program. */
export const partnerCodeSchema = textSchema(30).overwrite((text) => text.replace(/\s/g, '').toUpperCase());

const detailsSchema = profileSchema.extend({
  ownerName: nameSchema(MAX_NAME_LENGTH),
  partnerProgram: partnerCodeSchema.optional(),
});

export const applicationSchema = detailsSchema.extend({
  /** Becomes the merchant's id. */
  id: idSchema,
  idNumber: idNumberSchema,
  /** The owner agrees that these details are stored, and given to the acquirer. */
  consent: z.boolean().refine((given) => given, problem('consent_required')),
});
export type Application = z.infer<typeof applicationSchema>;

export const correctionSchema = detailsSchema.extend({
  /** The app never gets the stored number back, so an empty or absent one keeps it. */
  idNumber: typedIdNumberSchema
    .refine((digits) => digits === '' || isIdNumber(digits), problem('not_an_id_number'))
    .optional(),
});
export type Correction = z.infer<typeof correctionSchema>;

export const applyRoute = {
  method: 'POST',
  url: '/merchant/application',
  config: { access: 'signedIn' },
  schema: {
    summary: 'Register a business, which then waits for review',
    body: applicationSchema,
    response: { 200: merchantSchema },
  },
} satisfies Route;

export const correctApplicationRoute = {
  method: 'PUT',
  url: '/merchant/application',
  config: { access: 'owner' },
  schema: {
    summary: 'Correct an application that was sent back, which then waits for review again',
    body: correctionSchema,
    response: { 200: merchantSchema },
  },
} satisfies Route;
