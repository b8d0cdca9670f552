import type { FastifyBaseLogger } from 'fastify';
import { setTimeout } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Mail, Mailer } from '../../ports/Mailer';
import { PROVIDER_TIMEOUT_SECONDS, type Outcome } from '../../ports/Outcome';

type SmtpSettings = {
  /** Such as `smtps://user:password@smtp.example.com`. */
  url: string;
  fromAddress: string;
};

const TIMEOUT_MS = PROVIDER_TIMEOUT_SECONDS * 1000;
const UNKNOWN: Outcome<null> = { kind: 'unknown' };

const failureSchema = z.object({ code: z.string(), command: z.string(), responseCode: z.number() }).partial();

export function createSmtpMailer({ url, fromAddress }: SmtpSettings, log: FastifyBaseLogger): Mailer {
  const [, domain] = fromAddress.split('@');
  const transport = createTransport({
    url,
    // A password never travels in the clear.
    requireTLS: new URL(url).password !== '',
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  async function deliver(id: string, { to, subject, text }: Mail): Promise<Outcome<null>> {
    try {
      await transport.sendMail({
        messageId: `<${id}@${domain}>`,
        from: { name: 'QRIS Merchant', address: fromAddress },
        // As an object it is one address, where a string could be read as a list.
        to: { name: '', address: to },
        subject,
        text,
      });
      return { kind: 'succeeded', value: null };
    } catch (error) {
      // The error's own text may quote the address, and logs name nobody.
      const failure = failureSchema.parse(error);
      log.warn({ id, ...failure }, "The mail server didn't take a mail");
      return isFinal(failure) ? { kind: 'refused', message: `SMTP ${failure.responseCode}` } : UNKNOWN;
    }
  }

  // nodemailer's time-outs bound each step, but not their sum.
  return { send: (id, mail) => Promise.race([deliver(id, mail), setTimeout(TIMEOUT_MS, UNKNOWN, { ref: false })]) };
}

/** A 5xx for the recipient or the message is final. An earlier one, or 530 "sign in first", is about our settings. */
function isFinal({ command, responseCode }: z.infer<typeof failureSchema>): boolean {
  if (responseCode === undefined || responseCode < 500 || responseCode === 530) return false;
  return command === 'RCPT TO' || command === 'DATA';
}
