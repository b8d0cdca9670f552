import type { Topup, TopupRequest } from '@qris/core/api/topups';
import type { TopupRow } from '../../db/tables/topups';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { confirmPinVerifier } from '../pin/pinVerifier';
import { describePurchase } from './describePurchase';
import { recordStatus } from './recordStatus';
import { reserveTopup, wasReserved } from './reserveTopup';
import { releaseTopup } from './schedule';
import { getTopup, toPurchase } from './topups';

export async function buyTopup(services: Services, owner: Member, request: TopupRequest): Promise<Topup> {
  if (await wasReserved(services.db, owner, request)) return getTopup(services, owner, request.id);

  await confirmPinVerifier(services, owner, request.pinVerifier);
  const purchase = await describePurchase(services, owner, request);
  const topup = await reserveTopup(services, owner, request, purchase);
  if (topup) await submitPurchase(services, topup);
  return getTopup(services, owner, request.id);
}

async function submitPurchase(services: Services, topup: TopupRow): Promise<void> {
  const outcome = await services.biller.purchase(toPurchase(topup));
  if (outcome.kind === 'succeeded') await recordStatus(services, topup, outcome.value);
  // A refusal proves that nothing was bought only if this was the sole attempt, as it is until the claim runs out.
  const isSoleAttempt = topup.claimedUntil !== null && services.clock.now() < topup.claimedUntil;
  if (outcome.kind === 'refused' && isSoleAttempt) {
    await recordStatus(services, topup, { state: 'failed', message: outcome.message });
  }
  await releaseTopup(services, topup.id);
}
