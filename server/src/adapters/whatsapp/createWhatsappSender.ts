import { z } from 'zod';
import type { OtpSender } from '../../ports/OtpSender';
import { PROVIDER_TIMEOUT_SECONDS, type Outcome } from '../../ports/Outcome';
import type { Services } from '../../services';
import { giveBack, spendOne } from './budget';
import type { WhatsappSettings } from './settings';

/** Not on WhatsApp, and sent to too often. Any other refusal is about our account, and needs the operator. */
const RECIPIENT_ERROR_CODES = [131026, 131056];

const replySchema = z.union([
  z.object({ messages: z.array(z.object({ id: z.string() })).min(1) }),
  z.object({ error: z.object({ code: z.number() }) }),
]);

/** Sends sign-in codes through the WhatsApp Cloud API, within a daily budget. */
export function createWhatsappSender(
  settings: WhatsappSettings,
  { db, clock, log }: Pick<Services, 'db' | 'clock' | 'log'>,
): OtpSender {
  async function send(phone: string, code: string, callerAddress: string): Promise<Outcome<null>> {
    const spending = await spendOne(db, settings.WHATSAPP_DAILY_BUDGET, { phone, callerAddress, now: clock.now() });
    if (spending.kind === 'over_budget') return { kind: 'refused', message: 'Over the daily budget' };
    if (spending.kind === 'over_share') {
      log.warn('A sign-in code for a number with no shop was held back');
      // Members aren't held back, so a refusal would show which numbers belong to a shop.
      return { kind: 'unknown' };
    }
    if (spending.wasTheLast) log.error("The day's WhatsApp budget, or its share for new numbers, is used up");

    const outcome = await post(phone, code);
    if (outcome.kind === 'refused') await giveBack(db, spending);
    return outcome;
  }

  async function post(phone: string, code: string): Promise<Outcome<null>> {
    try {
      const response = await fetch(
        `${settings.WHATSAPP_URL.replace(/\/$/, '')}/${settings.WHATSAPP_PHONE_NUMBER_ID}/messages`,
        {
          method: 'POST',
          headers: { authorization: `Bearer ${settings.WHATSAPP_TOKEN}`, 'content-type': 'application/json' },
          body: JSON.stringify(messageOf(settings, phone, code)),
          redirect: 'error',
          signal: AbortSignal.timeout(PROVIDER_TIMEOUT_SECONDS * 1000),
        },
      );
      const reply = replySchema.parse(await response.json());
      if ('messages' in reply) return { kind: 'succeeded', value: null };

      // An error's text can quote the number, so only its code is kept.
      const errorCode = reply.error.code;
      log[RECIPIENT_ERROR_CODES.includes(errorCode) ? 'warn' : 'error'](
        { errorCode },
        "WhatsApp didn't take a message",
      );
      return response.status >= 500 ? { kind: 'unknown' } : { kind: 'refused', message: 'Refused by WhatsApp' };
    } catch (error) {
      // An error's text can quote the reply, and so the number.
      log.error(
        { errorName: error instanceof Error ? error.name : null },
        'WhatsApp gave no answer that could be read',
      );
      return { kind: 'unknown' };
    }
  }

  return { send };
}

/** An authentication template takes the code twice: for its text, and for its copy button, whose sub-type is `url`. */
function messageOf(settings: WhatsappSettings, phone: string, code: string): object {
  const parameters = [{ type: 'text', text: code }];
  return {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    to: phone,
    type: 'template',
    template: {
      name: settings.WHATSAPP_TEMPLATE,
      language: { code: settings.WHATSAPP_LANGUAGE },
      components: [
        { type: 'body', parameters },
        { type: 'button', sub_type: 'url', index: '0', parameters },
      ],
    },
  };
}
