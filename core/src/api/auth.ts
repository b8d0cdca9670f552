import { z } from 'zod';
import { emptySchema, idSchema, phoneSchema, problem, timeSchema } from './fields';
import type { Route } from './route';

export const CODE_LENGTH = 6;

/** A pasted code may hold spaces or a dash. */
export const codeSchema = z
  .string()
  .max(20, problem('not_six_digits'))
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, problem('not_six_digits'));

const roleSchema = z.enum(['owner', 'cashier']);
export type Role = z.infer<typeof roleSchema>;

/** Who is signed in. `member` is null until the number belongs to a shop. */
export const accountSchema = z.object({
  uid: idSchema,
  phone: z.string(),
  member: z.object({ merchantId: idSchema, role: roleSchema }).nullable(),
});
export type Account = z.infer<typeof accountSchema>;

const codeSentSchema = z.object({ phone: z.string(), expiresAt: timeSchema, resendAt: timeSchema });
export type CodeSent = z.infer<typeof codeSentSchema>;

export const signInSchema = accountSchema.extend({ token: z.string() });
export type SignIn = z.infer<typeof signInSchema>;

export const requestCodeRoute = {
  method: 'POST',
  url: '/auth/otp/request',
  config: { access: 'anyone' },
  schema: {
    summary: 'Send a sign-in code to a phone number, by WhatsApp',
    body: z.object({ phone: phoneSchema }),
    response: { 200: codeSentSchema },
  },
} satisfies Route;

export const verifyCodeRoute = {
  method: 'POST',
  url: '/auth/otp/verify',
  config: { access: 'anyone' },
  schema: {
    summary: 'Exchange a sign-in code for a session token',
    body: z.object({ phone: phoneSchema, code: codeSchema }),
    response: { 200: signInSchema },
  },
} satisfies Route;

export const getAccountRoute = {
  method: 'GET',
  url: '/auth/account',
  config: { access: 'signedIn' },
  schema: { summary: 'Who is signed in', response: { 200: accountSchema } },
} satisfies Route;

export const signOutRoute = {
  method: 'POST',
  url: '/auth/sign-out',
  config: { access: 'signedIn' },
  schema: { summary: 'End this session and its stream', response: { 200: emptySchema } },
} satisfies Route;

export const signOutOthersRoute = {
  method: 'POST',
  url: '/auth/sign-out-others',
  config: { access: 'signedIn' },
  schema: { summary: "End this number's sessions on all other phones", response: { 200: emptySchema } },
} satisfies Route;
