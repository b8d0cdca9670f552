import { pino } from 'pino';
import { test as plainTest } from 'vitest';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { createSnapGateway } from '../../server/src/adapters/snap/createSnapGateway';
import { snapSettings } from '../../server/src/adapters/snap/settings';
import { startSnapServer } from './snapServer';

/** A test with a local SNAP `provider`, and the real `gateway` to it. `provider.connect` takes other settings. */
export const test = plainTest
  .extend('provider', async ({ task }, { onCleanup }) => {
    const clock = new FakeClock(new Date('2025-03-14T10:00:00+07:00'));
    const log = pino({ level: 'silent', name: task.name });
    const provider = await startSnapServer(clock);
    onCleanup(provider.stop);

    const connect = (env = {}) => createSnapGateway(snapSettings.parse({ ...provider.env, ...env }), { clock, log });
    return { ...provider, clock, connect };
  })
  .extend('gateway', ({ provider }) => provider.connect());
