import { approveMerchant, sendBack } from '../../server/src/features/merchant/review';
import { restoreMerchant, suspendMerchant } from '../../server/src/features/merchant/standing';
import { world } from './app';

/** What the back office's buttons do. */
export const operator = {
  approve(merchantId: string) {
    const enrolment = world.gateway.enrol({ name: 'Kopi Senja', city: 'Bandung', postalCode: '40115', mcc: '5812' });
    const approval = { ...enrolment, rate: { basisPoints: 30, freeUpTo: 500_000 } };
    return world.db.transaction().execute((commit) => approveMerchant(commit, merchantId, approval));
  },
  sendBack: (merchantId: string, reason: string) =>
    world.db.transaction().execute((commit) => sendBack(commit, merchantId, reason)),
  suspend: (merchantId: string, reason: string) =>
    world.db.transaction().execute((commit) => suspendMerchant(commit, merchantId, reason)),
  restore: (merchantId: string) => world.db.transaction().execute((commit) => restoreMerchant(commit, merchantId)),
};
