import { z } from 'zod';
import { registerSoundbox } from '../../server/src/features/soundboxes/registerSoundbox';
import { linkSoundbox } from '../../server/src/features/soundboxes/shopSoundboxes';
import type { SoundboxCredentials } from '../../server/src/ports/SoundboxChannel';
import type { Services } from '../../server/src/services';
import type { SavedMemory } from '../SavedMemory';
import type { Demo } from './Demo';
import { demoOwner } from './owner';

const credentialsSchema = z.object({ serial: z.string(), secret: z.string() });

export async function seedSoundbox(demo: Demo): Promise<void> {
  const { merchantId } = await demoOwner(demo.services.db);
  await linkSoundbox(demo.services, merchantId, demo.soundboxSerial);
}

/** The simulator's device, which is registered the first time. */
export async function demoSoundbox({ db, clock }: Services, memory: SavedMemory): Promise<SoundboxCredentials> {
  const stored = memory.collection('soundbox', credentialsSchema);
  const credentials = stored.get('credentials') ?? (await registerSoundbox(db, clock.now()));
  stored.set('credentials', credentials);
  await memory.save();
  return credentials;
}
