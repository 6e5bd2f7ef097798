import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type Task } from 'graphile-worker';
import { createPool } from '@/server/database/connect';
import { loggable } from '@/server/http/errors';
import type { Job } from '@/server/jobs/job';
import type { ServerServices } from '@/server/services';

/** Runs each job now and on its schedule, on one instance at a time. Gives how to drain and stop. */
export async function startJobs(
  jobs: Job[],
  services: ServerServices,
  log: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  const stopping = new AbortController();

  function toTask(job: Job): Task {
    // The next scheduled run is the retry. Thrown on, the error's text would be stored and logged.
    return () =>
      job
        .run(services, stopping.signal)
        .catch((error: unknown) =>
          log.error({ job: job.name, fault: loggable(error) }, 'job failed'),
        );
  }

  const pgPool = createPool({ connectionString: services.databaseUrl, max: jobs.length + 1 });
  const runner = await run({
    pgPool,
    concurrency: jobs.length,
    noHandleSignals: true,
    // Unless batched, marking a job done is not awaited on stopping, and its failure ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(jobs.map((job) => [job.name, toTask(job)])),
    parsedCronItems: parseCronItems(
      jobs.map(({ name, cron }) => ({
        task: name,
        match: cron,
        options: { backfillPeriod: 0, jobKey: name },
      })),
    ),
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.error(message);
    }),
  });
  for (const { name } of jobs) await runner.addJob(name, {}, { jobKey: name });

  return async () => {
    stopping.abort();
    await runner.stop();
    await pgPool.end();
  };
}
