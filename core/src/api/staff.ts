import { z } from 'zod';
import { accountSchema } from './auth';
import {
  emailSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  languageSchema,
  listOf,
  nameSchema,
  phoneSchema,
  timeSchema,
} from './fields';
import type { Route } from './route';

/** Cashiers and listed invitations together. */
export const MAX_STAFF = 100;
const MAX_STAFF_NAME_LENGTH = 40;

const cashierSchema = z.object({ uid: idSchema, name: z.string(), phone: z.string(), joinedAt: timeSchema });
export type Cashier = z.infer<typeof cashierSchema>;

/** An invitation as its sender sees it. */
const invitationSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string(),
  status: z.enum(['open', 'expired', 'accepted', 'declined', 'withdrawn']),
  expiresAt: timeSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

/** `invitations` holds the open ones, and the expired and declined ones until they are withdrawn. */
const staffSchema = z.object({ cashiers: z.array(cashierSchema), invitations: z.array(invitationSchema) });
export type Staff = z.infer<typeof staffSchema>;

/** An invitation as the invited number sees it. */
const offerSchema = z.object({ id: idSchema, businessName: z.string(), city: z.string(), ownerPhone: z.string() });
export type Offer = z.infer<typeof offerSchema>;

export const invitationFormSchema = z.object({
  /** What the shop calls the cashier, on receipts and in reports. */
  name: nameSchema(MAX_STAFF_NAME_LENGTH),
  phone: phoneSchema,
  /** Empty or absent for no mail. */
  email: emailSchema.optional(),
});

const invitationRequestSchema = invitationFormSchema.extend({ id: idSchema, language: languageSchema.default('id') });
export type InvitationRequest = z.infer<typeof invitationRequestSchema>;

export const getStaffRoute = {
  method: 'GET',
  url: '/staff',
  config: { access: 'owner' },
  schema: { summary: "The shop's cashiers and invitations", response: { 200: staffSchema } },
} satisfies Route;

export const inviteRoute = {
  method: 'POST',
  url: '/staff/invitations',
  config: { access: 'owner' },
  schema: {
    summary: 'Invite a number to be a cashier. This replaces any earlier invitation to it.',
    body: invitationRequestSchema,
    response: { 200: invitationSchema },
  },
} satisfies Route;

export const withdrawInvitationRoute = {
  method: 'DELETE',
  url: '/staff/invitations/:id',
  config: { access: 'owner' },
  schema: { summary: 'Withdraw an invitation', params: idParamsSchema, response: { 200: emptySchema } },
} satisfies Route;

export const removeCashierRoute = {
  method: 'DELETE',
  url: '/staff/:id',
  config: { access: 'owner' },
  schema: {
    summary: 'Remove a cashier, by uid, and end their sessions',
    params: idParamsSchema,
    response: { 200: emptySchema },
  },
} satisfies Route;

export const listOffersRoute = {
  method: 'GET',
  url: '/invitations',
  config: { access: 'signedIn' },
  schema: { summary: "The newest open invitations to the caller's number", response: { 200: listOf(offerSchema) } },
} satisfies Route;

export const acceptOfferRoute = {
  method: 'POST',
  url: '/invitations/:id/accept',
  config: { access: 'signedIn' },
  schema: { summary: 'Join the shop as a cashier', params: idParamsSchema, response: { 200: accountSchema } },
} satisfies Route;

export const declineOfferRoute = {
  method: 'POST',
  url: '/invitations/:id/decline',
  config: { access: 'signedIn' },
  schema: { summary: 'Decline an invitation', params: idParamsSchema, response: { 200: emptySchema } },
} satisfies Route;
