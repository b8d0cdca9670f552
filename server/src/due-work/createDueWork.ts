import type { Services } from '../services';

/** Does a bounded piece of whatever is due by the clock, and returns whether more may be left. */
export type Job = (services: Services) => Promise<boolean>;

export type DueWork = {
  /** Looks for due work every second from now on. */
  start(): void;
  /** Resolves when all that is due now has been done. */
  runNow(): Promise<void>;
  /** Resolves when the work under way has ended. */
  stop(): Promise<void>;
};

const INTERVAL_MS = 1_000;

/** Each job runs apart from the others, so that one slow provider delays only its own. */
export function createDueWork(services: Services, jobs: Job[]): DueWork {
  const running = new Map<Job, Promise<void>>();
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function finish(job: Job): Promise<void> {
    try {
      let moreLeft = true;
      while (moreLeft && !stopped) moreLeft = await job(services);
    } catch (error) {
      services.log.error({ err: error, job: job.name }, 'Due work failed');
    }
  }

  function startIdleJobs(): void {
    for (const job of jobs.filter((job) => !running.has(job))) {
      const run = finish(job).finally(() => running.delete(job));
      running.set(job, run);
    }
  }

  return {
    start(): void {
      timer = setInterval(startIdleJobs, INTERVAL_MS);
    },
    async runNow(): Promise<void> {
      await Promise.all(running.values()); // These may have read the clock before it moved.
      startIdleJobs();
      await Promise.all(running.values());
    },
    async stop(): Promise<void> {
      stopped = true;
      clearInterval(timer);
      await Promise.all(running.values());
    },
  };
}
