import dayjs from 'dayjs';
import { recordPayments } from '../../server/src/features/payments/recordPayments';
import { readOrder } from '../../server/src/features/qr-orders/orders';
import { toPayment, type StandInNotice } from '../fakes/standInNotice';
import { chooseFrom, chooseNumber } from './chance';
import { DEMO_NMID, servicesAt, type Demo } from './Demo';

/** Hours in Jakarta. Mealtimes are listed more often, because they are busier. */
const HOURS = [6, 7, 7, 8, 9, 10, 11, 12, 12, 12, 13, 13, 14, 15, 16, 17, 18, 18, 19, 19, 20];
const ISSUERS = ['BCA', 'BRI', 'Mandiri', 'BNI', 'GoPay', 'DANA', 'OVO', 'ShopeePay'];
const RRN_LENGTH = 12;

/** One customer at the counter. Every choice about the visit is made from its `name`. */
export type Visit = { name: string; time: Date };

type Trade = { kind: string; fewestADay: number; mostADay: number };

/** Visits on every day of the shop's history, oldest first. */
export function visitsOf({ openedAt, seededAt }: Demo, trade: Trade): Visit[] {
  const visits: Visit[] = [];
  for (let midnight = dayjs(openedAt); midnight.isBefore(seededAt); midnight = midnight.add(24, 'hour')) {
    visits.push(...visitsOfDay(midnight.toDate(), trade));
  }
  return visits.filter(({ time }) => time < seededAt).sort((first, second) => dayjs(first.time).diff(second.time));
}

export function noticeOf({ name, time }: Visit, amount: number): StandInNotice {
  return {
    rrn: String(chooseNumber(`RRN of ${name}`, 10 ** RRN_LENGTH)).padStart(RRN_LENGTH, '0'),
    nmid: DEMO_NMID,
    amount,
    issuer: chooseFrom(`issuer of ${name}`, ISSUERS),
    paidAt: time.toISOString(),
  };
}

export async function payOrder({ services, gateway }: Demo, visit: Visit, orderId: string): Promise<void> {
  const order = await readOrder(services.db, orderId);
  const notice = { ...noticeOf(visit, order.amount), orderRef: order.reference };
  gateway.books.addPayment(notice);
  await recordPayments(servicesAt(services, visit.time), [toPayment(notice)]);
}

function visitsOfDay(midnight: Date, { kind, fewestADay, mostADay }: Trade): Visit[] {
  const count = fewestADay + chooseNumber(midnight.toISOString(), mostADay - fewestADay + 1);
  return Array.from({ length: count }, (_, index) => {
    const name = `${kind} ${index} after ${midnight.toISOString()}`;
    const time = dayjs(midnight)
      .add(chooseFrom(`hour of ${name}`, HOURS), 'hour')
      .add(chooseNumber(`second of ${name}`, 60 * 60), 'second');
    return { name, time: time.toDate() };
  });
}
