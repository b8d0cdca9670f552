import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Jest runs the rest: mobile/ and test/acceptance/.
    include: ['{core,server,dev,bench,test}/**/*.test.{ts,tsx}'],
    exclude: ['**/node_modules/**', 'test/acceptance/**'],
    globalSetup: 'test/support/globalSetup.ts',
    // No test changes a module, so files share a process, and the server is loaded once for each worker.
    isolate: false,
    // Vitest would leave a core idle, which on two cores is half of them.
    maxWorkers: '100%',
    reporters: 'dot',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
