import { pino } from 'pino';
import { test as plainTest } from 'vitest';
import { startDevelopment } from '../../dev/startDevelopment';
import { openDatabase } from '../../server/src/db/database';
import { createClient, succeeding } from './client';
import { createEmptyDatabase, dropDatabase } from './testDatabase';

/** A test that may ask for `development`: what `npm run dev:server` starts. Seeding is slow, so a file shares one. */
export const test = plainTest
  .extend('log', { scope: 'file' }, () => pino({ level: 'error' }))
  .extend('development', { scope: 'file' }, async ({ log }, { onCleanup }) => {
    const settings = { databaseUrl: await createEmptyDatabase(), host: '127.0.0.1', port: 0, simulatorPort: 0 };
    const db = openDatabase(settings.databaseUrl, log);
    let running = await startDevelopment(settings, { log });
    onCleanup(async () => {
      await running.stop();
      await db.destroy();
      await dropDatabase(settings.databaseUrl);
    });

    const simulator = () => createClient(running.simulatorUrl);
    return {
      db,
      simulator,
      async signIn(phone: string) {
        const stranger = createClient(running.serverUrl);
        await succeeding(stranger.post('/auth/otp/request', { phone }));
        const { code } = await succeeding(simulator().get(`/otp?phone=${phone}`));
        const { token } = await succeeding(stranger.post('/auth/otp/verify', { phone, code }));
        return createClient(running.serverUrl, token);
      },
      /** The ports change, so sign in again afterwards. */
      async restart() {
        await running.stop();
        running = await startDevelopment(settings, { log });
      },
    };
  });
