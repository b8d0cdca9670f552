import { z } from 'zod';
import type { QrRequest } from '../../server/src/ports/PaymentGateway';
import type { Outcome } from '../../server/src/ports/Outcome';
import { Declined } from './Declined';
import type { Collection, Memory } from './Memory';
import { DEFAULT_REFUSAL } from './OutcomePlan';

const stalledCodeSchema = z.object({
  reference: z.string(),
  amount: z.int(),
  state: z.enum(['undecided', 'allowed', 'refused']),
  message: z.string().optional(),
});
type StalledCode = z.infer<typeof stalledCodeSchema>;

/** Requests for a code that timed out. Each goes on timing out until it is settled. */
export class StalledCodes {
  private readonly stalled: Collection<StalledCode>;

  constructor(memory: Memory) {
    this.stalled = memory.collection('acquirer.stalledCodes', stalledCodeSchema);
  }

  add({ orderReference: reference, amount }: QrRequest): void {
    this.stalled.set(reference, { reference, amount, state: 'undecided' });
  }

  /** Null if nothing stands in the way of this order's code. */
  outcomeFor(reference: string): Outcome<never> | null {
    const code = this.stalled.get(reference);
    if (code?.state === 'undecided') return { kind: 'unknown' };
    return code?.state === 'refused' ? { kind: 'refused', message: code.message ?? DEFAULT_REFUSAL } : null;
  }

  undecided(): StalledCode[] {
    return [...this.stalled.values()].filter(({ state }) => state === 'undecided');
  }

  settle(reference: string, state: 'allowed' | 'refused', message?: string): void {
    const code = this.stalled.get(reference);
    if (code?.state !== 'undecided') throw new Declined('No undecided code has this reference');
    this.stalled.set(reference, { ...code, state, message });
  }
}
