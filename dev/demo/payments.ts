import dayjs from 'dayjs';
import { recordPayments } from '../../server/src/features/payments/recordPayments';
import { toPayment, type StandInNotice } from '../fakes/standInNotice';
import { chooseFrom, chooseNumber } from './chance';
import { DEMO_NMID, type Demo } from './Demo';

const FEWEST_A_DAY = 12;
const MOST_A_DAY = 30;
/** Hours in Jakarta. Mealtimes are listed more often, because they are busier. */
const HOURS = [6, 7, 7, 8, 9, 10, 11, 12, 12, 12, 13, 13, 14, 15, 16, 17, 18, 18, 19, 19, 20];
const AMOUNTS = [5_000, 8_000, 12_000, 15_000, 18_000, 20_000, 23_000, 25_000, 30_000, 36_000, 46_000, 58_000, 92_000];
const ISSUERS = ['BCA', 'BRI', 'Mandiri', 'BNI', 'GoPay', 'DANA', 'OVO', 'ShopeePay'];
const RRN_LENGTH = 12;

/** Payments to the sticker on every day of the shop's history, known to both the acquirer and the server. */
export async function seedPayments({ services, gateway, openedAt, seededAt }: Demo): Promise<void> {
  const notices: StandInNotice[] = [];
  for (let midnight = dayjs(openedAt); midnight.isBefore(seededAt); midnight = midnight.add(24, 'hour')) {
    notices.push(...noticesOfDay(midnight.toDate()).filter((notice) => new Date(notice.paidAt) < seededAt));
  }

  for (const notice of notices) gateway.books.addPayment(notice);
  await recordPayments(services, notices.map(toPayment));
}

function noticesOfDay(midnight: Date): StandInNotice[] {
  const count = FEWEST_A_DAY + chooseNumber(midnight.toISOString(), MOST_A_DAY - FEWEST_A_DAY + 1);
  return Array.from({ length: count }, (_, index) => {
    const payment = `payment ${index} after ${midnight.toISOString()}`;
    const paidAt = dayjs(midnight)
      .add(chooseFrom(`hour of ${payment}`, HOURS), 'hour')
      .add(chooseNumber(`second of ${payment}`, 60 * 60), 'second');
    return {
      rrn: String(chooseNumber(`RRN of ${payment}`, 10 ** RRN_LENGTH)).padStart(RRN_LENGTH, '0'),
      nmid: DEMO_NMID,
      amount: chooseFrom(`amount of ${payment}`, AMOUNTS),
      issuer: chooseFrom(`issuer of ${payment}`, ISSUERS),
      paidAt: paidAt.toISOString(),
    };
  });
}
