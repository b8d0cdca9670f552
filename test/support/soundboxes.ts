import { registerSoundbox } from '../../server/src/features/soundboxes/registerSoundbox';
import { succeeding } from './client';
import type { Shop } from './shop';
import type { World } from './world';

/** The `serial` and `secret` of a registered device that no shop has linked. */
export function newSoundbox({ db, clock }: World) {
  return registerSoundbox(db, clock.now());
}

export async function linkNewSoundbox(world: World, shop: Shop) {
  const { serial, secret } = await newSoundbox(world);
  const { id } = await succeeding(shop.owner.post('/soundboxes', { serial }));
  return { id, serial, secret };
}

/** A linked, connected device, which keeps what it has `heard`. */
export async function switchOnSoundbox(world: World, shop: Shop, options = { acknowledges: true }) {
  const soundbox = await linkNewSoundbox(world, shop);
  return { ...soundbox, ...(await world.soundboxChannel.connect(soundbox, options)) };
}

export async function soundboxesOf(shop: Shop) {
  return (await succeeding(shop.owner.get('/soundboxes'))).items;
}
