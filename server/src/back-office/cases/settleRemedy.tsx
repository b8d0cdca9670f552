import { problem } from '@qris/core/api/fields';
import { z } from 'zod';
import type { Channel, Ending, Outgoing } from '../../features/outgoing/Channel';
import { decideOutgoing } from '../../features/outgoing/decideOutgoing';
import { Choice } from '../../web/fields';
import { reasonFormSchema } from '../ReasonField';
import type { Remedy } from './CaseGuide';

const decisionSchema = reasonFormSchema.extend({ status: z.enum(['completed', 'failed'], problem('required')) });

/** The form that ends a withdrawal or a refund for which the provider gives no result. */
export function settleRemedy<Row extends Outgoing>(
  channel: Channel<Row>,
  { title, completed }: { title: string; completed: string },
): Remedy<z.infer<typeof decisionSchema>> {
  const answers = { '': 'Choose', completed, failed: 'It failed for good: refund the merchant' };
  return {
    title,
    hint: "If it failed, the owner reads your reason in the app. This can't be undone.",
    button: title,
    schema: decisionSchema,
    fields: <Choice label="The provider's final answer" name="status" options={answers} />,
    async apply(commit, { subject, merchantId }, { status, reason }, now) {
      const ending: Ending = status === 'failed' ? { status, failReason: reason } : { status };
      await decideOutgoing(commit, channel, subject, ending, now);
      const outcome = status === 'failed' ? 'Failed, and returned to the balance' : 'Completed';
      return { action: 'case_settled', merchantId, outcome };
    },
  };
}
