import { z } from 'zod';
import type { Outcome } from '../../server/src/ports/Outcome';
import type { Collection, Memory } from './Memory';

export const plannedOutcomeSchema = z.enum(['succeed', 'refuse', 'timeout', 'succeed_then_timeout']);
export type PlannedOutcome = z.infer<typeof plannedOutcomeSchema>;

const planSchema = z.object({ outcome: plannedOutcomeSchema, message: z.string().optional() });

export const DEFAULT_REFUSAL = 'Transaction Not Permitted';

/** How the next call of each kind will end. A time-out answers at once, so that nobody has to wait for it. */
export class OutcomePlan<Call extends string> {
  private readonly plans: Collection<z.infer<typeof planSchema>>;
  private readonly switches: Collection<boolean>;

  constructor(memory: Memory, provider: string) {
    this.plans = memory.collection(`${provider}.nextOutcomes`, planSchema);
    this.switches = memory.collection(`${provider}.switches`, z.boolean());
  }

  /** While a provider is down, every call times out without reaching it. */
  setDown(isDown: boolean): void {
    this.switches.set('down', isDown);
  }

  isDown(): boolean {
    return this.switches.get('down') ?? false;
  }

  setNext(call: Call, outcome: PlannedOutcome, message?: string): void {
    this.plans.set(call, { outcome, message });
  }

  next(call: Call): PlannedOutcome {
    return this.plans.get(call)?.outcome ?? 'succeed';
  }

  /**
   * Ends a call as planned, which uses the plan up. `work` is what the provider does when all goes well, and
   * `leaveUndecided` is what it does, if anything, before a plain time-out.
   */
  answer<Value>(call: Call, work: () => Outcome<Value>, leaveUndecided?: () => void): Outcome<Value> {
    if (this.isDown()) return { kind: 'unknown' };

    const plan = this.plans.get(call);
    if (plan === undefined || plan.outcome === 'succeed') return work();

    this.setNext(call, 'succeed');
    if (plan.outcome === 'refuse') return { kind: 'refused', message: plan.message ?? DEFAULT_REFUSAL };
    if (plan.outcome === 'succeed_then_timeout') work();
    else leaveUndecided?.();
    return { kind: 'unknown' };
  }
}
