import { startJobs } from '@/server/jobs/worker';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

/** Starts a worker with one job, and gives its `stop` once that job is running. */
function startRunning(run, log = console) {
  return new Promise((resolve) => {
    const job = {
      name: 'example',
      cron: '0 0 1 1 *',
      run: (...args) => {
        resolve(started);
        return run(...args);
      },
    };
    const started = startJobs([job], server.services, log);
  });
}

test('stopping waits for the job that is running', async () => {
  let hasFinished = false;
  const stop = await startRunning(async () => {
    await new Promise((resolve) => setTimeout(resolve, 200));
    hasFinished = true;
  });

  await stop();

  expect(hasFinished).toBe(true);
});

test("a failed job is logged without its error's text", async () => {
  const log = { error: vi.fn() };
  const stop = await startRunning(() => Promise.reject(new Error('row (287 mg/dL)')), log);

  await stop();

  expect(log.error).toHaveBeenCalledOnce();
  expect(JSON.stringify(log.error.mock.calls)).not.toContain('mg/dL');
});
