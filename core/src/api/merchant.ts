import { z } from 'zod';
import { isCategory } from '../rules/categories';
import { isTaxId, normalizeTaxId, withoutSeparators } from '../rules/identity';
import { idSchema, nameSchema, problem, timeSchema } from './fields';
import type { Route } from './route';

export const MAX_NAME_LENGTH = 100;

export const merchantSchema = z.object({
  id: idSchema,
  ownerUid: idSchema,
  businessName: z.string(),
  category: z.string(),
  city: z.string(),
  status: z.enum(['pending_review', 'active', 'suspended']),
  /** The acquirer issues the NMID and the payload, so both are null until approval. */
  nmid: z.string().nullable(),
  staticQrPayload: z.string().nullable(),
  createdAt: timeSchema,

  // The rest is absent for a cashier.
  balance: z.int().optional(),
  withdrawalFee: z.int().optional(),
  rate: z.object({ basisPoints: z.int(), freeUpTo: z.int() }).optional(),
  /** The operator's words on why the application was sent back or the shop suspended. Null otherwise. */
  statusReason: z.string().nullish(),
  ownerName: z.string().nullish(),
  postalCode: z.string().nullish(),
  /** Masked, like `taxId`: only the last four digits show. */
  idNumber: z.string().nullish(),
  taxId: z.string().nullish(),
  /** The program's code. */
  partnerProgram: z.string().nullish(),
});
export type Merchant = z.infer<typeof merchantSchema>;

export const profileSchema = z.object({
  businessName: nameSchema(MAX_NAME_LENGTH),
  category: z.string().refine(isCategory, problem('not_a_category')),
  city: nameSchema(MAX_NAME_LENGTH),
  postalCode: z
    .string()
    .max(20, problem('not_a_postal_code'))
    .overwrite(withoutSeparators)
    .regex(/^\d{5}$/, problem('not_a_postal_code')),
  /** The app never gets the stored number back, so an empty or absent one keeps it. Null removes it. */
  taxId: z
    .string()
    .max(40, problem('not_a_tax_id'))
    .overwrite(normalizeTaxId)
    .refine((digits) => digits === '' || isTaxId(digits), problem('not_a_tax_id'))
    .nullish(),
});
export type Profile = z.infer<typeof profileSchema>;

export const getMerchantRoute = {
  method: 'GET',
  url: '/merchant',
  config: { access: 'member' },
  schema: { summary: "The caller's shop", response: { 200: merchantSchema } },
} satisfies Route;

export const updateProfileRoute = {
  method: 'PUT',
  url: '/merchant/profile',
  config: { access: 'owner' },
  schema: {
    summary: "Edit the business profile. QR codes keep the acquirer's name for the shop, so stickers still work.",
    body: profileSchema,
    response: { 200: merchantSchema },
  },
} satisfies Route;
