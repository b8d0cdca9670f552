import { createSimulator } from '../../dev/simulator/createSimulator';
import { SimulatedSoundbox } from '../../dev/simulator/SimulatedSoundbox';
import { addOperator } from './backOffice';
import { createClient } from './client';
import { test as serverTest } from './serverTest';
import { newSoundbox } from './soundboxes';

/** A server test that may also ask for a `simulator`, which drives its world's stand-ins. */
export const test = serverTest.extend('simulator', async ({ world }, { onCleanup }) => {
  const { credentials } = await addOperator(world);
  const soundbox = new SimulatedSoundbox(world.url, await newSoundbox(world));
  const http = await createSimulator({
    ...world,
    soundbox,
    backOffice: { url: `${world.url}/back-office`, credentials },
  });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  onCleanup(() => http.close());
  return { http, url, ...createClient(url) };
});
