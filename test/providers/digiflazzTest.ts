import { createDigiflazzBiller } from '../../server/src/adapters/digiflazz/createDigiflazzBiller';
import { digiflazzSettings } from '../../server/src/adapters/digiflazz/settings';
import { test as serverTest } from '../support/serverTest';
import { startDigiflazzServer } from './startDigiflazzServer';

/** A test that may ask for a local `digiflazz`, and the real adapter as a `biller` that talks to it. */
export const test = serverTest
  .extend('digiflazz', async ({ world }, { onCleanup }) => {
    const digiflazz = await startDigiflazzServer();
    onCleanup(digiflazz.stop);
    const log = world.services.log.child({}, { level: 'silent' });
    const connect = (env = {}) =>
      createDigiflazzBiller(digiflazzSettings.parse({ ...digiflazz.env, ...env }), { ...world.services, log });
    return { ...digiflazz, connect };
  })
  .extend('biller', ({ digiflazz }) => digiflazz.connect());
