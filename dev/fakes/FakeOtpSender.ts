import { normalizePhone } from '@qris/core/rules/phone';
import { z } from 'zod';
import type { OtpSender } from '../../server/src/ports/OtpSender';
import type { Outcome } from '../../server/src/ports/Outcome';
import { temporaryMemory, type Collection, type Memory } from './Memory';
import { OutcomePlan, type PlannedOutcome } from './OutcomePlan';

const sentCodeSchema = z.object({ phone: z.string(), code: z.string(), sentAtMilliseconds: z.number() });
export type SentCode = z.infer<typeof sentCodeSchema>;

type Options = { log?: (line: string) => void; memory?: Memory };

/** Keeps the last code for each number, instead of sending it. */
export class FakeOtpSender implements OtpSender {
  private readonly log: Options['log'];
  private readonly sent: Collection<SentCode>;
  private readonly plan: OutcomePlan<'otp'>;

  constructor({ log, memory = temporaryMemory }: Options = {}) {
    this.log = log;
    this.sent = memory.collection('otp.sent', sentCodeSchema);
    this.plan = new OutcomePlan(memory, 'otp');
  }

  send(phone: string, code: string): Promise<Outcome<null>> {
    const outcome = this.plan.answer('otp', () => {
      this.sent.set(phone, { phone, code, sentAtMilliseconds: Date.now() });
      this.log?.(`Sign-in code for ${phone}: ${code}`);
      return { kind: 'succeeded', value: null };
    });
    return Promise.resolve(outcome);
  }

  /** `phone` may be written in any form that signs in. */
  lastCode(phone: string): string | undefined {
    return this.sent.get(normalizePhone(phone) ?? phone)?.code;
  }

  /** Newest first. */
  lastCodes(): SentCode[] {
    return [...this.sent.values()].sort((first, second) => second.sentAtMilliseconds - first.sentAtMilliseconds);
  }

  setNextOutcome(outcome: PlannedOutcome, message?: string): void {
    this.plan.setNext('otp', outcome, message);
  }

  nextOutcome(): PlannedOutcome {
    return this.plan.next('otp');
  }
}
