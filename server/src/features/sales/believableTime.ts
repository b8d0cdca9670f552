import type { MerchantRow } from '../../db/tables/people';

/** A phone's time stands, unless it is in the future or before the shop existed. It is then the time of arrival. */
export function believableTime(claimed: string, merchant: MerchantRow, now: Date): Date {
  const time = new Date(claimed);
  return time >= merchant.createdAt && time <= now ? time : now;
}
