import { requiredTextSchema } from '@qris/core/api/fields';
import { z } from 'zod';
import { BILLER_CALLS, type BillerCall } from '../fakes/FakeBiller';
import { GATEWAY_CALLS } from '../fakes/FakeGateway';
import { plannedOutcomeSchema, type PlannedOutcome } from '../fakes/OutcomePlan';
import type { OutsideWorld } from './OutsideWorld';

/** As much as SNAP's `responseMessage` holds. */
export const MAX_REFUSAL_LENGTH = 150;

export const CALLS = [...GATEWAY_CALLS, ...BILLER_CALLS, 'otp', 'mail'] as const;
export type Call = (typeof CALLS)[number];

export const nextOutcomeSchema = z.object({
  call: z.enum(CALLS),
  outcome: plannedOutcomeSchema,
  message: requiredTextSchema(MAX_REFUSAL_LENGTH).optional(),
});
type NextOutcome = z.infer<typeof nextOutcomeSchema>;

export function setNextOutcome(world: OutsideWorld, { call, outcome, message }: NextOutcome): void {
  if (call === 'otp') {
    world.otpSender.setNextOutcome(outcome, message);
  } else if (call === 'mail') {
    world.mailer.setNextOutcome(outcome, message);
  } else if (isBillerCall(call)) {
    world.biller.setNextOutcome(call, outcome, message);
  } else {
    world.gateway.setNextOutcome(call, outcome, message);
  }
}

export function nextOutcome(world: OutsideWorld, call: Call): PlannedOutcome {
  if (call === 'otp') return world.otpSender.nextOutcome();
  if (call === 'mail') return world.mailer.nextOutcome();
  if (isBillerCall(call)) return world.biller.nextOutcome(call);
  return world.gateway.nextOutcome(call);
}

function isBillerCall(call: Call): call is BillerCall {
  return BILLER_CALLS.some((billerCall) => billerCall === call);
}
