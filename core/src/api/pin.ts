import { z } from 'zod';
import { isEasyPin } from '../rules/pin';
import { codeSchema } from './auth';
import { idSchema, problem, timeSchema } from './fields';
import { idNumberSchema } from './onboarding';
import type { Route } from './route';

export const PIN_LENGTH = 6;

export const pinSchema = z.string().regex(/^\d{6}$/, problem('not_six_digits'));
const newPinSchema = pinSchema.refine((pin) => !isEasyPin(pin), problem('easy_pin'));

const pinStateSchema = z.object({
  isSet: z.boolean(),
  /** Three wrong PINs lock everything that takes the PIN, until this time. Null when there is no lock. */
  lockedUntil: timeSchema.nullable(),
  /** After a reset, no money leaves until this time. Null when there is no hold. */
  moneyHeldUntil: timeSchema.nullable(),
});
export type PinState = z.infer<typeof pinStateSchema>;

// Each change has an id, so that repeating one whose reply was lost is not taken for a wrong guess.
const firstPinSchema = z.object({ id: idSchema, pin: newPinSchema });
export type FirstPin = z.infer<typeof firstPinSchema>;

const pinChangeSchema = firstPinSchema.extend({ currentPin: pinSchema });
export type PinChange = z.infer<typeof pinChangeSchema>;

export const pinResetFormSchema = z.object({ code: codeSchema, idNumber: idNumberSchema, pin: newPinSchema });
export type PinResetValues = z.infer<typeof pinResetFormSchema>;

const pinResetSchema = pinResetFormSchema.extend({ id: idSchema });
export type PinReset = z.infer<typeof pinResetSchema>;

/** A random token that stands for a right PIN, in one session, for top-ups alone. */
const pinVerifierSchema = z.object({ token: z.string(), expiresAt: timeSchema });
export type PinVerifier = z.infer<typeof pinVerifierSchema>;

export const issuePinVerifierRoute = {
  method: 'POST',
  url: '/pin/verifier',
  config: { access: 'owner' },
  schema: {
    summary: 'Exchange the PIN for a token that allows top-ups for 15 minutes',
    body: z.object({ pin: pinSchema }),
    response: { 200: pinVerifierSchema },
  },
} satisfies Route;

export const getPinStateRoute = {
  method: 'GET',
  url: '/pin',
  config: { access: 'owner' },
  schema: { summary: 'Whether the PIN is set, locked or newly reset', response: { 200: pinStateSchema } },
} satisfies Route;

export const setPinRoute = {
  method: 'POST',
  url: '/pin',
  config: { access: 'owner' },
  schema: { summary: 'Set the first PIN', body: firstPinSchema, response: { 200: pinStateSchema } },
} satisfies Route;

export const changePinRoute = {
  method: 'PUT',
  url: '/pin',
  config: { access: 'owner' },
  schema: {
    summary: 'Change the PIN',
    body: pinChangeSchema,
    response: { 200: pinStateSchema },
  },
} satisfies Route;

export const resetPinRoute = {
  method: 'POST',
  url: '/pin/reset',
  config: { access: 'owner' },
  schema: {
    summary: "Replace a forgotten PIN, with a fresh code from /auth/otp/request and the owner's ID number",
    body: pinResetSchema,
    response: { 200: pinStateSchema },
  },
} satisfies Route;
