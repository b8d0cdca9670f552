import { z } from 'zod';
import { idSchema, timeSchema } from './fields';
import type { Route } from './route';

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
  /** Absent for a cashier. */
  balance: z.int().optional(),
  createdAt: timeSchema,
});
export type Merchant = z.infer<typeof merchantSchema>;

export const getMerchantRoute = {
  method: 'GET',
  url: '/merchant',
  config: { access: 'member' },
  schema: { summary: "The caller's shop", response: { 200: merchantSchema } },
} satisfies Route;
