import dayjs from 'dayjs';
import type { QrOrderRow } from '../../db/tables/payments';
import { backOff } from '../../due-work/backOff';

/** A customer is waiting at the counter for the code. */
const MIN_ATTEMPT_SECONDS = 2;
/** The notice usually comes first, so polling can be unhurried. */
const MIN_POLL_SECONDS = 10;
/** An acquirer that has said nothing for this long is not going to. */
const GIVE_UP_DAYS = 7;

/** When to ask again for a code that the acquirer didn't deliver. */
export function nextAttemptAt(order: QrOrderRow, now: Date): Date {
  return byDeadline(order, now, backOff(order.createdAt, now, MIN_ATTEMPT_SECONDS));
}

/** When to ask again whether an order was paid. */
export function nextPollAt(order: QrOrderRow, now: Date): Date | null {
  if (dayjs(now).diff(order.createdAt, 'days') >= GIVE_UP_DAYS) return null;
  return byDeadline(order, now, backOff(order.createdAt, now, MIN_POLL_SECONDS));
}

/** One check falls on the deadline, so that the screen soon learns whether an expired code was paid. */
function byDeadline({ expiresAt }: QrOrderRow, now: Date, next: Date): Date {
  return now < expiresAt && next > expiresAt ? expiresAt : next;
}
