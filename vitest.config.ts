import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** Each worker holds pools of database connections, of which PostgreSQL allows 100 by default. */
const MAX_WORKERS = 4;

export default defineConfig({
  test: {
    // Jest runs the rest: mobile/ and test/acceptance/.
    include: ['{core,server,dev,bench,test}/**/*.test.{ts,tsx}'],
    exclude: ['**/node_modules/**', 'test/acceptance/**'],
    globalSetup: 'test/support/globalSetup.ts',
    // No test changes a module, so files share a process, and the server is loaded once for each worker.
    isolate: false,
    // Tests often wait for PostgreSQL, a browser or a time-out, so one worker more than there are cores keeps all busy.
    maxWorkers: Math.min(availableParallelism() + 1, MAX_WORKERS),
    // With room for a whole test's garbage, little of it is ever copied.
    execArgv: ['--max-semi-space-size=128'],
    reporters: 'dot',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
