import { Cron } from 'croner';
import { deleteExpiredAccountRows } from './accounts/deleteExpiredRows';
import { deleteExpiredChanges } from './changes/changeLog';
import type { ServerDependencies } from './dependencies';
import { deleteExpiredRateLimits } from './http/rateLimit';
import { sendPushMessages } from './notifications/sendPushMessages';
import { sweepPayments } from './payments/sweep';

const EVERY_SECOND = '* * * * * *';
const EVERY_5_SECONDS = '*/5 * * * * *';
const EVERY_10_MINUTES = '0 */10 * * * *';

/** Every instance runs every job, so each must be safe to run concurrently. */
interface Job {
  schedule: string;
  /** `signal` aborts at shutdown. */
  run(dependencies: ServerDependencies, signal?: AbortSignal): Promise<unknown>;
}

const JOBS: Job[] = [
  { schedule: EVERY_5_SECONDS, run: sweepPayments },
  { schedule: EVERY_SECOND, run: sendPushMessages },
  { schedule: EVERY_10_MINUTES, run: deleteExpiredAccountRows },
  { schedule: EVERY_10_MINUTES, run: deleteExpiredRateLimits },
  { schedule: EVERY_10_MINUTES, run: deleteExpiredChanges },
];

export async function runAllJobs(dependencies: ServerDependencies): Promise<void> {
  for (const job of JOBS) await job.run(dependencies);
}

export interface Scheduler {
  /** Resolves when the runs in progress have finished. */
  stop(): Promise<void>;
}

export function startScheduler(dependencies: ServerDependencies): Scheduler {
  const shutdown = new AbortController();
  const latestRuns = new Map<Job, Promise<unknown>>();

  async function runJob(job: Job): Promise<void> {
    const run = job.run(dependencies, shutdown.signal).catch((err: unknown) => {
      dependencies.logger.error({ err, job: job.run.name }, 'Job failed');
    });
    latestRuns.set(job, run);
    await run;
  }

  const crons = JOBS.map((job) => new Cron(job.schedule, { protect: true }, () => runJob(job)));
  return {
    async stop() {
      for (const cron of crons) cron.stop();
      shutdown.abort();
      await Promise.all(latestRuns.values());
    },
  };
}
