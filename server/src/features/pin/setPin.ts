import type { FirstPin, PinChange, PinState } from '@qris/core/api/pin';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { confirmPin } from './confirmPin';
import { hashPin } from './pinHash';
import { getPinState, wasApplied } from './pins';

export async function setFirstPin(services: Services, { merchantId }: Member, request: FirstPin): Promise<PinState> {
  const { db, settings } = services;
  await db
    .insertInto('pins')
    .values({ merchantId, changeId: request.id, hash: await hashPin(settings.secret, request.pin) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (!(await wasApplied(db, merchantId, request.id))) throw new Refusal('pin_already_set');
  return getPinState(services, merchantId);
}

export async function changePin(services: Services, owner: Member, request: PinChange): Promise<PinState> {
  const { db, settings } = services;
  const { merchantId } = owner;
  if (await wasApplied(db, merchantId, request.id)) return getPinState(services, merchantId);

  const confirmedHash = await confirmPin(services, owner, request.currentPin);
  await db
    .updateTable('pins')
    .set({ changeId: request.id, hash: await hashPin(settings.secret, request.pin) })
    .where('merchantId', '=', merchantId)
    .where('hash', '=', confirmedHash) // A reset may have replaced it meanwhile.
    .execute();
  if (!(await wasApplied(db, merchantId, request.id))) throw new Refusal('wrong_pin');
  return getPinState(services, merchantId);
}
