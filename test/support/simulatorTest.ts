import { createSimulator } from '../../dev/simulator/createSimulator';
import { createClient } from './client';
import { test as serverTest } from './serverTest';

/** A server test that may also ask for a `simulator`, which drives its world's stand-ins. */
export const test = serverTest.extend('simulator', async ({ world }, { onCleanup }) => {
  const http = await createSimulator(world);
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  onCleanup(() => http.close());
  return { http, url, ...createClient(url) };
});
