import { parseArgs } from 'node:util';
import { z } from 'zod';
import { setup, teardown } from '../support/globalSetup';
import { runCrashes } from './processes/runCrashes';
import { simulateSeeds } from './simulation/simulateSeeds';

const OPERATIONS_A_SEED = 2_000;

const countSchema = z.coerce.number().int().min(0);
const optionsSchema = z.object({
  seed: countSchema.default(1),
  operations: countSchema.default(100_000),
  kills: countSchema.default(50),
});

const { values } = parseArgs({
  options: { seed: { type: 'string' }, operations: { type: 'string' }, kills: { type: 'string' } },
});
const { seed, operations, kills } = optionsSchema.parse(values);
const seeds = Array.from({ length: Math.ceil(operations / OPERATIONS_A_SEED) }, (_, index) => seed + index);

await setup();
try {
  if (operations > 0) await report('The simulation', () => simulateSeeds(seeds, OPERATIONS_A_SEED));
  if (kills > 0) await report('The crashes', () => runCrashes({ seed, kills }));
} finally {
  await teardown();
}

async function report(name: string, run: () => Promise<Record<string, number>>) {
  console.log(`${name}, from seed ${seed}`);
  const start = performance.now();
  const counts = await run();
  for (const what of Object.keys(counts).sort()) console.log(`${String(counts[what]).padStart(8)}  ${what}`);
  console.log(`Passed in ${Math.round((performance.now() - start) / 1_000)} s\n`);
}
