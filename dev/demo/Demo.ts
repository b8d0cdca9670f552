import type { Services } from '../../server/src/services';
import type { FakeGateway } from '../fakes/FakeGateway';

export const DEMO_MERCHANT_ID = 'de300000-0000-4000-8000-000000000001';
export const DEMO_NMID = 'ID1020000000001';
/** The owner's NIK, which resets the PIN. */
export const DEMO_ID_NUMBER = '3273014501900001';
export const DEMO_OWNER_PHONE = '081200000001';
export const DEMO_CASHIER_PHONE = '081200000002';

/** What each part of the demo is given. The shop's history runs from `openedAt` to `seededAt`. */
export type Demo = { services: Services; gateway: FakeGateway; openedAt: Date; seededAt: Date };
