import type { PaymentCheck } from '@qris/core/api/paymentChecks';
import { wasPaidEarlier } from '@qris/core/rules/announcement';
import dayjs from 'dayjs';
import type { Database } from '../../db/database';
import type { Payment } from '../../ports/PaymentGateway';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { readMerchant } from '../merchant/merchant';
import { recordPayments } from '../payments/recordPayments';
import { askAcquirer } from './askAcquirer';
import { endsWith, findByReference } from './findPayments';

/** Long enough for any customer at the counter. Reconciliation finds older payments whose notices were lost. */
const HOURS_ASKED_ABOUT = 2;

/** "Not received" takes the acquirer's whole answer, just now. Anything less is a refusal. */
export async function checkPayment(services: Services, member: Member, ending: string): Promise<PaymentCheck> {
  const { db, clock } = services;
  const known = await findByReference(db, member, ending);
  // An older match may only share its last digits with the payment that is meant.
  if (known.some(({ createdAt }) => !wasPaidEarlier(createdAt, clock.now())))
    return { answer: 'found', matches: known };

  const since = dayjs(clock.now()).subtract(HOURS_ASKED_ABOUT, 'hours').toDate();
  const { payments, isComplete } = await askAcquirer(services, await readMerchant(db, member.merchantId), since);
  const meant = payments.filter(({ rrn }) => endsWith(rrn, ending));
  // Compared by RRN, so that a history which names payments differently from their notices credits nothing twice.
  const missing = meant.filter(({ rrn }) => !known.some((transaction) => transaction.rrn === rrn));
  for (const payment of missing) {
    if (!(await isPossibleDuplicate(db, payment))) await recordPayments(services, [payment]);
  }

  const matches = await findByReference(db, member, ending);
  if (matches.length > 0) return { answer: 'found', matches };

  // At the acquirer and not in the shop's books: it became a case.
  if (meant.length > 0) throw new Refusal('payment_under_review');
  // A payment with no RRN can't be compared with the customer's screen, so it may be this one.
  if (!isComplete || payments.some(({ rrn }) => rrn === null)) throw new Refusal('provider_unreachable');
  return { answer: 'not_received', askedSince: since.toISOString() };
}

/** Reconciliation has left it for an operator to decide. */
async function isPossibleDuplicate(db: Database, { reference }: Payment): Promise<boolean> {
  const doubt = await db
    .selectFrom('cases')
    .select('id')
    .where('kind', '=', 'possible_duplicate')
    .where('subject', '=', reference)
    .executeTakeFirst();
  return doubt !== undefined;
}
