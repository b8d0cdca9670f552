import type { PaymentCheck } from '@qris/core/api/paymentChecks';
import { wasPaidEarlier } from '@qris/core/rules/announcement';
import dayjs from 'dayjs';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { readMerchant } from '../merchant/merchant';
import { recordPayments } from '../payments/recordPayments';
import { askAcquirer } from './askAcquirer';
import { compareWithBooks } from './compareWithBooks';
import { endsWith, findByIds, findByReference } from './findPayments';

/** Long enough for any customer at the counter. Reconciliation finds older payments whose notices were lost. */
const HOURS_ASKED_ABOUT = 2;
/** Fewer digits than this would match some old payment by chance, so they are compared only with recent ones. */
const TELLING_LENGTH = 8;

/** Unless a payment has only just arrived, any answer takes the acquirer's whole word. Anything less is a refusal. */
export async function checkPayment(services: Services, member: Member, ending: string): Promise<PaymentCheck> {
  const { db, clock } = services;
  const since = dayjs(clock.now()).subtract(HOURS_ASKED_ABOUT, 'hours').toDate();
  const isTelling = ending.length >= TELLING_LENGTH;
  const alike = await findByReference(db, member, ending);
  const known = alike.filter(({ createdAt }) => isTelling || new Date(createdAt) >= since);
  if (known.some(({ createdAt }) => isTelling || !wasPaidEarlier(createdAt, clock.now())))
    return { answer: 'found', matches: known };

  const { payments, isComplete } = await askAcquirer(services, await readMerchant(db, member.merchantId), since);
  const missing = (await compareWithBooks(db, member.merchantId, payments)).filter(
    ({ rrn, transactionId, isDoubted }) => endsWith(rrn, ending) && transactionId === null && !isDoubted,
  );
  for (const { payment } of missing) await recordPayments(services, [payment]);

  const listed = await compareWithBooks(db, member.merchantId, payments);
  const meant = listed.filter(({ rrn }) => endsWith(rrn, ending));
  // A payment with no RRN can't be compared with the customer's screen, so it may be this one.
  const mayBeUnseen = !isComplete || listed.some(({ rrn }) => rrn === null);
  if (meant.length === 0 && mayBeUnseen) throw new Refusal('provider_unreachable');

  const ids = [...known.map(({ id }) => id), ...meant.flatMap(({ transactionId }) => transactionId ?? [])];
  if (ids.length > 0) return { answer: 'found', matches: await findByIds(db, member, ids) };
  if (meant.length > 0) throw new Refusal('payment_under_review'); // At the acquirer, and in a case of ours.
  return { answer: 'not_received', askedSince: since.toISOString() };
}
