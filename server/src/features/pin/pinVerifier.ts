import type { PinVerifier } from '@qris/core/api/pin';
import dayjs from 'dayjs';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { hashToken, newToken } from '../../sessions/tokens';
import { confirmPin } from './confirmPin';
import { readPin, refuseUntil } from './pins';

const LIFETIME_MINUTES = 15;

export async function issuePinVerifier(services: Services, owner: Member, pin: string): Promise<PinVerifier> {
  const pinHash = await confirmPin(services, owner, pin);

  const token = newToken();
  const expiresAt = dayjs(services.clock.now()).add(LIFETIME_MINUTES, 'minutes').toDate();
  const verifier = { tokenHash: hashToken(token), pinHash, expiresAt };
  await services.db
    .insertInto('pinVerifiers')
    .values({ sessionId: owner.sessionId, ...verifier })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(verifier))
    .execute();
  return { token, expiresAt: expiresAt.toISOString() };
}

/** Wrong PINs since it was issued suggest that the phone has changed hands, so their lock covers a verifier too. */
export async function confirmPinVerifier({ db, clock }: Services, owner: Member, token: string): Promise<void> {
  const now = clock.now();
  const pin = await readPin(db, owner.merchantId);
  refuseUntil('pin_locked', pin.lockedUntil, now);

  await db
    .selectFrom('pinVerifiers')
    .select('sessionId')
    .where('sessionId', '=', owner.sessionId)
    .where('tokenHash', '=', hashToken(token))
    .where('pinHash', '=', pin.hash)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(() => new Refusal('pin_required'));
}
