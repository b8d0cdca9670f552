import { parseQris, qrisRefusals } from '@qris/core/rules/qris';
import { FormProblem } from '../../web/rejection';

const FIELD = 'staticQrPayload';

/**
 * Catches the wrong shop's payload, which would send this shop's takings to it. An acquirer may cut a name short, add
 * to its end, or change its case and punctuation.
 */
export function requireSameName(businessName: string, payload: string): void {
  const reading = parseQris(payload);
  if (!reading.ok) throw new FormProblem(qrisRefusals[reading.refusal], FIELD);

  const applied = lettersAndDigits(businessName);
  const issued = lettersAndDigits(reading.code.name);
  if (applied && issued && (applied.startsWith(issued) || issued.startsWith(applied))) return;
  throw new FormProblem(`This code pays “${reading.code.name}”. If that is this shop, tick the box below.`, FIELD);
}

function lettersAndDigits(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}
