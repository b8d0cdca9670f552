import { z } from 'zod';
import type { Mail, Mailer } from '../../server/src/ports/Mailer';
import type { Outcome } from '../../server/src/ports/Outcome';
import { temporaryMemory, type Collection, type Memory } from './Memory';
import { OutcomePlan, type PlannedOutcome } from './OutcomePlan';

const sentMailSchema = z.object({
  id: z.string(),
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  sentAtMilliseconds: z.number(),
});
type SentMail = z.infer<typeof sentMailSchema>;

/** Keeps mail instead of sending it. Like an inbox, it keeps a repeat once. */
export class FakeMailer implements Mailer {
  private readonly sent: Collection<SentMail>;
  private readonly plan: OutcomePlan<'mail'>;

  constructor(memory: Memory = temporaryMemory) {
    this.sent = memory.collection('mail.sent', sentMailSchema);
    this.plan = new OutcomePlan(memory, 'mail');
  }

  send(id: string, mail: Mail): Promise<Outcome<null>> {
    const outcome = this.plan.answer('mail', () => {
      this.sent.set(id, { ...mail, id, sentAtMilliseconds: Date.now() });
      return { kind: 'succeeded', value: null };
    });
    return Promise.resolve(outcome);
  }

  /** Newest first. */
  inbox(): SentMail[] {
    return [...this.sent.values()].sort((first, second) => second.sentAtMilliseconds - first.sentAtMilliseconds);
  }

  setNextOutcome(outcome: PlannedOutcome, message?: string): void {
    this.plan.setNext('mail', outcome, message);
  }

  nextOutcome(): PlannedOutcome {
    return this.plan.next('mail');
  }
}
