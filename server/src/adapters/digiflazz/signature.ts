import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingCall } from '../../ports/Webhook';

/** The `X-Hub-Signature` header of a report. */
export function signReportBody(secret: string, body: Buffer | string): string {
  return `sha1=${createHmac('sha1', secret).update(body).digest('hex')}`;
}

export function hasValidReportSignature(secret: string, { headers, body }: IncomingCall): boolean {
  const given = Buffer.from(String(headers['x-hub-signature']));
  const expected = Buffer.from(signReportBody(secret, body));
  return given.length === expected.length && timingSafeEqual(given, expected);
}
