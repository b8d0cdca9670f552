import { recordPayments } from '../../server/src/features/payments/recordPayments';
import { toPayment } from '../fakes/standInNotice';
import { chooseFrom } from './chance';
import { noticeOf, visitsOf } from './customers';
import type { Demo } from './Demo';

const AMOUNTS = [5_000, 8_000, 12_000, 15_000, 18_000, 20_000, 23_000, 25_000, 30_000, 36_000, 46_000, 58_000, 92_000];

/** Payments to the sticker, known to both the acquirer and the server. */
export async function seedPayments(demo: Demo): Promise<void> {
  const visits = visitsOf(demo, { kind: 'payment', fewestADay: 12, mostADay: 30 });
  const notices = visits.map((visit) => noticeOf(visit, chooseFrom(`amount of ${visit.name}`, AMOUNTS)));

  for (const notice of notices) demo.gateway.books.addPayment(notice);
  await recordPayments(demo.services, notices.map(toPayment));
}
