import type { Outcome } from './ports/Outcome';
import { Refusal } from './Refusal';

/** A provider's answer to a question, or the refusal to give instead. Not for a call that moves money. */
export function answerOf<Value>(outcome: Outcome<Value>): Value {
  if (outcome.kind === 'refused') throw new Refusal('provider_refused', { message: outcome.message });
  if (outcome.kind === 'unknown') throw new Refusal('provider_unreachable');
  return outcome.value;
}
