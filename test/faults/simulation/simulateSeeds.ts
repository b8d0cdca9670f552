import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

/** Each holds a dozen database connections, and PostgreSQL allows 100 by default. */
const MAX_PROCESSES = 6;

/** Plays seeds side by side, in several processes, and adds up their counts. */
export async function simulateSeeds(seeds: number[], operationCount: number) {
  const waiting = [...seeds];
  const totals: Record<string, number> = {};
  const processCount = Math.min(availableParallelism() + 1, MAX_PROCESSES, seeds.length);
  const workers = Array.from({ length: processCount }, () => fork(new URL('soakWorker.ts', import.meta.url)));

  async function keepBusy(worker: (typeof workers)[number]) {
    const exited = once(worker, 'exit').then(() => []);
    for (let seed = waiting.shift(); seed !== undefined; seed = waiting.shift()) {
      worker.send({ seed, operationCount });
      const [counts] = await Promise.race([once(worker, 'message'), exited]);
      if (!counts) {
        const replay = `npm run soak -- --seed ${seed} --operations ${operationCount} --kills 0`;
        throw new Error(`The simulation failed at seed ${seed}. To play it again: ${replay}`);
      }
      for (const name of Object.keys(counts)) totals[name] = (totals[name] ?? 0) + counts[name];
    }
  }

  await Promise.all(workers.map(keepBusy)).finally(() => workers.forEach((worker) => worker.kill()));
  return totals;
}
