import dayjs from 'dayjs';
import type { Services } from '../../server/src/services';
import type { FakeGateway } from '../fakes/FakeGateway';

export const DEMO_NMID = 'ID1020000000001';
/** The owner's NIK, which resets the PIN. */
export const DEMO_ID_NUMBER = '3273014501900001';
export const DEMO_OWNER_PHONE = '081200000001';
export const DEMO_PIN = '135790';
export const DEMO_CASHIER_PHONE = '081200000002';

/** What each part of the demo is given. The shop's history runs from `openedAt` to `seededAt`. */
export type Demo = { services: Services; gateway: FakeGateway; soundboxSerial: string; openedAt: Date; seededAt: Date };

/** Lets a real operation happen at a moment of the shop's history. */
export function servicesAt(services: Services, time: Date): Services {
  return { ...services, clock: { now: () => time } };
}

/** Days count from the shop's opening. */
export function morningOf({ openedAt }: Demo, day: number): Date {
  return dayjs(openedAt)
    .add(day * 24 + 10, 'hour')
    .toDate();
}
