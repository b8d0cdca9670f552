import dayjs from 'dayjs';
import { randomUUID } from 'node:crypto';
import { randomNmid } from '../../../dev/fakes/randomIds';
import { recordNoResult } from '../../../server/src/features/outgoing/results';
import { recordStatus } from '../../../server/src/features/topups/recordStatus';
import { readTopup } from '../../../server/src/features/topups/topups';
import { payoutChannel } from '../../../server/src/features/withdrawals/payoutChannel';
import { succeeding } from '../../support/client';
import { PIN } from '../../support/pin';
import type { GoodCalls, Scene } from '../scene';
import { ownerWithAccount } from './moneyOut';

const reason = 'The provider confirmed it';

/** One call for each form that a case can have. */
export const caseCalls: GoodCalls = {
  'GET /back-office/cases': ({ operator }) => ({ by: operator, query: { show: 'open', cursor: 0 } }),
  async 'GET /back-office/cases/:id'(scene) {
    await payUnknownShop(scene);
    return aboutNewestCase(scene);
  },
  async 'POST /back-office/cases/:id/close'(scene) {
    await payUnknownShop(scene);
    return aboutNewestCase(scene, { reason });
  },

  async 'POST /back-office/cases/:id/remedy, for an unknown shop'(scene) {
    const { nmid, businessName } = await scene.world.openShop();
    await payUnknownShop(scene);
    return aboutNewestCase(scene, { reason, nmid, businessName });
  },
  async 'POST /back-office/cases/:id/remedy, for an unreadable notice'(scene) {
    const { nmid, businessName, notice } = await scene.world.openShop();
    const unreadable = notice({ amount: 'much' });
    await scene.world.gateway.sendNotice(unreadable);
    const payment = { reference: unreadable.rrn, isNotInNotice: 'on', amount: 50_000 };
    return aboutNewestCase(scene, { reason, nmid, businessName, ...payment });
  },
  async 'POST /back-office/cases/:id/remedy, for an account in another name'(scene) {
    await ownerWithAccount(scene, { ownerName: 'Orang Lain' });
    return aboutNewestCase(scene, { reason, decision: 'reject' });
  },
  async 'POST /back-office/cases/:id/remedy, for a payout with no answer'(scene) {
    await leavePayoutUnanswered(scene);
    return aboutNewestCase(scene, { reason, status: 'failed' });
  },
  async 'POST /back-office/cases/:id/remedy, for a top-up that failed after its success'(scene) {
    const { world, reseller } = scene;
    const topup = await readTopup(world.db, (await reseller.buy({ repeat: true })).id);
    await recordStatus(world.services, topup, { state: 'failed', message: 'Refund' });
    return aboutNewestCase(scene, { reason });
  },
};

async function aboutNewestCase({ world, operator }: Scene, body?: object) {
  const newest = world.db.selectFrom('cases').select('id').orderBy('sequence', 'desc').limit(1);
  return { by: operator, params: await newest.executeTakeFirstOrThrow(), body };
}

function payUnknownShop({ world, shop }: Scene) {
  return world.gateway.sendNotice(shop.notice({ nmid: randomNmid() }));
}

/** Moving the world's clock would end the other calls' sessions, so only this step is taken two hours on. */
async function leavePayoutUnanswered(scene: Scene) {
  const { gateway, clock, services } = scene.world;
  const { owner, bankAccountId } = await ownerWithAccount(scene, { balance: 100_000 });
  const id = randomUUID();
  gateway.setNextOutcome('payout', 'timeout');
  await succeeding(owner.post('/withdrawals', { id, bankAccountId, amount: 50_000, pin: PIN }));

  const later = dayjs(clock.now()).add(2, 'hours').toDate();
  await recordNoResult({ ...services, clock: { now: () => later } }, payoutChannel, id);
}
