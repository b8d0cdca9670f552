import type { PinState } from '@qris/core/api/pin';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { confirmPin } from './confirmPin';
import { hashPin } from './pinHash';
import { getPinState, updatePin } from './pins';

export async function setFirstPin(services: Services, { merchantId }: Member, pin: string): Promise<PinState> {
  await services.db
    .insertInto('pins')
    .values({ merchantId, hash: await hashPin(services.settings.secret, pin) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('merchantId')
    .executeTakeFirstOrThrow(() => new Refusal('pin_already_set'));
  return getPinState(services, merchantId);
}

export async function changePin(services: Services, owner: Member, currentPin: string, pin: string): Promise<PinState> {
  await confirmPin(services, owner, currentPin);
  await updatePin(services.db, owner.merchantId, { hash: await hashPin(services.settings.secret, pin) });
  return getPinState(services, owner.merchantId);
}
