import dayjs from 'dayjs';
import type { TopupRow } from '../../db/tables/topups';
import { backOff } from '../../due-work/backOff';
import { release } from '../../due-work/claims';
import type { Services } from '../../services';
import { readTopup } from './topups';

/** The biller's report nearly always comes before this. */
const FIRST_POLL_MINUTES = 10;
const MIN_POLL_SECONDS = 60;
const REFUND_HOURS = 24;

export function refundAt({ createdAt }: TopupRow): Date {
  return dayjs(createdAt).add(REFUND_HOURS, 'hours').toDate();
}

export function nextCallAllowedAt({ biller }: Services, { lastCalledAt }: TopupRow): Date {
  return dayjs(lastCalledAt).add(biller.secondsBetweenCalls, 'seconds').toDate();
}

export async function releaseTopup(services: Services, id: string): Promise<void> {
  const topup = await readTopup(services.db, id);
  await release(services.db, 'topups', id, topup.status === 'pending' ? nextCallAt(services, topup) : null);
}

function nextCallAt(services: Services, topup: TopupRow): Date {
  const allowedAt = nextCallAllowedAt(services, topup);
  const pollAt = nextPollAt(topup, services.clock.now());
  return topup.needsResending || pollAt < allowedAt ? allowedAt : pollAt;
}

function nextPollAt(topup: TopupRow, now: Date): Date {
  const firstPollAt = dayjs(topup.createdAt).add(FIRST_POLL_MINUTES, 'minutes').toDate();
  if (now < firstPollAt) return firstPollAt;

  const next = backOff(topup.createdAt, now, MIN_POLL_SECONDS);
  return next < refundAt(topup) ? next : refundAt(topup);
}
