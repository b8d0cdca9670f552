import { randomUUID } from 'node:crypto';
import { getPinState } from '../../server/src/features/pin/pins';
import { setFirstPin } from '../../server/src/features/pin/setPin';
import { DEMO_PIN, type Demo } from './Demo';
import { demoOwner } from './owner';

export async function seedPin({ services }: Demo): Promise<void> {
  const owner = await demoOwner(services.db);
  const { isSet } = await getPinState(services, owner.merchantId);
  if (!isSet) await setFirstPin(services, owner, { id: randomUUID(), pin: DEMO_PIN });
}
