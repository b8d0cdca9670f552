import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Jest runs the rest: mobile/ and test/acceptance/.
    include: ['{core,server,dev,bench,test}/**/*.test.{ts,tsx}'],
    exclude: ['**/node_modules/**', 'test/acceptance/**'],
    globalSetup: 'test/support/globalSetup.ts',
    // No test changes a module, so files share a process, and the server is loaded once for each worker.
    isolate: false,
    // Tests often wait, so three keep two cores busy. More would come near PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    // With room for a whole test's garbage, little of it is ever copied.
    execArgv: ['--max-semi-space-size=128'],
    reporters: 'dot',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
