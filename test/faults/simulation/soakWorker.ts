import { simulateInNewWorld } from './simulate';

// A process of the soak. It plays each seed that it is sent, and answers with the counts. A failure ends it.
process.on('message', async ({ seed, operationCount }) =>
  process.send?.(await simulateInNewWorld(seed, operationCount)),
);
process.on('disconnect', () => process.exit());
