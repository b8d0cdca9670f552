import type { PinReset, PinState } from '@qris/core/api/pin';
import dayjs from 'dayjs';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import { endOtherSessions, type Member, type Session } from '../../sessions/sessions';
import { readIdentity } from '../merchant/identity';
import { readMerchant } from '../merchant/merchant';
import { consumeCode } from '../sign-in/consumeCode';
import { hashPin } from './pinHash';
import { getPinState, readPin, refuseUntil, updatePin, wasApplied } from './pins';

/** Time for an owner whose phone and ID card were both taken to have the shop suspended. */
const MONEY_HOLD_HOURS = 24;
/** Most of an ID number follows from a birthday and a town, so guessing the rest must be slow. */
const MAX_FAILURES = 5;
const LOCK_HOURS = 24;

export async function resetPin(
  services: Services,
  session: Session,
  owner: Member,
  request: PinReset,
): Promise<PinState> {
  const { db, clock, settings } = services;
  if (await wasApplied(db, owner.merchantId, request.id)) return getPinState(services, owner.merchantId);

  await consumeCode(services, session.phone, request.code);
  await confirmIdNumber(services, owner, request.idNumber);

  const hash = await hashPin(settings.secret, request.pin);
  const moneyHeldUntil = dayjs(clock.now()).add(MONEY_HOLD_HOURS, 'hours').toDate();
  await db.transaction().execute(async (commit) => {
    await updatePin(commit, owner.merchantId, {
      changeId: request.id,
      hash,
      moneyHeldUntil,
      failureCount: 0,
      lockedUntil: null,
    });
    await endOtherSessions(commit, session);
  });
  return getPinState(services, owner.merchantId);
}

async function confirmIdNumber(services: Services, { merchantId }: Member, idNumber: string): Promise<void> {
  const now = services.clock.now();
  const identity = readIdentity(services.settings.secret, await readMerchant(services.db, merchantId));
  const isRight = idNumber === identity.idNumber;

  const lockedUntil = await services.db.transaction().execute(async (commit) => {
    const current = await readPin(commit, merchantId);
    refuseUntil('pin_reset_locked', current.resetLockedUntil, now);
    const failures = isRight ? 0 : current.resetFailureCount + 1;
    const resetLockedUntil = failures < MAX_FAILURES ? null : dayjs(now).add(LOCK_HOURS, 'hours').toDate();
    await updatePin(commit, merchantId, { resetFailureCount: resetLockedUntil ? 0 : failures, resetLockedUntil });
    return resetLockedUntil;
  });

  refuseUntil('pin_reset_locked', lockedUntil, now);
  if (!isRight) throw new Refusal('wrong_id_number');
}
