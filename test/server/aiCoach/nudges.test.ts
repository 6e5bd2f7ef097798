import { HOUR_MS } from '@/core/time';
import { deliverNudgesJob, writeNudgesJob } from '@/server/aiCoach/jobs';
import { clock } from '@/test/support/clock';
import { glucose } from '@/test/support/entries';
import { createFakeAi } from '@/test/support/fakeAi';
import { setUpServer } from '@/test/support/server';

const ai = createFakeAi();
const server = setUpServer({ services: () => ({ ai }) });

beforeEach(() => {
  ai.writeNudge = vi.fn(async () => ({ text: 'Walk after lunch.' }));
});

const consenting = (fields) => server.member({ aiConsent: true, ...fields });
const nudgesOf = async (member) => (await member.get('/v1/nudges')).data.nudges;

async function runJobs(at) {
  if (at) clock.set(at);
  await deliverNudgesJob.run(server.services);
  await writeNudgesJob.run(server.services);
}

test("the nudge comes at 07:00 in the member's zone", async () => {
  const member = await consenting({ timezone: 'America/Los_Angeles' });

  await runJobs('2027-03-10T14:59:00Z');
  expect(await nudgesOf(member)).toEqual([]);
  await runJobs('2027-03-10T15:00:00Z');
  expect(await nudgesOf(member)).toMatchObject([{ date: '2027-03-10', text: 'Walk after lunch.' }]);
});

test('it is written from the last 7 days', async () => {
  const member = await consenting();
  await member.log(
    glucose(200, { takenAt: '2027-03-02T23:00:00Z' }),
    glucose(100, { takenAt: '2027-03-03T01:00:00Z' }),
  );

  await runJobs();

  expect(ai.writeNudge.mock.lastCall[0].week.glucose.mean).toBe('100 mg/dL');
});

test('two servers make one nudge, and ask the AI once', async () => {
  const member = await consenting();

  await Promise.all([runJobs(), runJobs()]);

  expect(await nudgesOf(member)).toHaveLength(1);
  expect(ai.writeNudge).toHaveBeenCalledTimes(1);
});

test('Sunday also brings a summary', async () => {
  const member = await consenting();

  await runJobs('2027-03-14T07:00:00Z');

  expect(await nudgesOf(member)).toMatchObject([{ kind: 'daily' }, { kind: 'summary' }]);
});

test("after days of downtime come today's nudge and the missed summary", async () => {
  const member = await consenting();

  await runJobs('2027-03-15T16:00:00Z');

  expect(await nudgesOf(member)).toMatchObject([
    { kind: 'daily', date: '2027-03-15' },
    { kind: 'summary', date: '2027-03-14' },
  ]);
});

test('with the AI down a fixed tip comes, and is replaced later', async () => {
  const member = await consenting();
  ai.writeNudge.mockRejectedValueOnce(new Error('down'));

  await runJobs();
  expect(await nudgesOf(member)).toMatchObject([{ isFixed: true }]);
  clock.advance(HOUR_MS);
  await runJobs();
  expect(await nudgesOf(member)).toMatchObject([{ isFixed: false, text: 'Walk after lunch.' }]);
});

test('without consent the tip stays fixed, and the AI hears nothing', async () => {
  const member = await server.member();

  await runJobs();

  expect(await nudgesOf(member)).toMatchObject([{ isFixed: true }]);
  expect(ai.writeNudge).not.toHaveBeenCalled();
});

test('a nudge that advises a dose change is never shown', async () => {
  const member = await consenting();
  ai.writeNudge.mockResolvedValue({ text: 'Great week! You can halve your metformin.' });

  await runJobs();

  expect((await nudgesOf(member))[0].text).not.toContain('metformin');
});

test("one member's slow answer holds up nobody else", async () => {
  const members = [await consenting(), await consenting(), await consenting()];
  let answer;
  ai.writeNudge.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));

  const running = runJobs();

  await expect
    .poll(
      async () =>
        (await Promise.all(members.map(nudgesOf)))
          .flat()
          .map((n) => n.isFixed)
          .sort(),
      { timeout: 10_000 },
    )
    .toEqual([false, false, true]);
  answer({ text: 'Late.' });
  await running;
});

test('a deleted account gets no nudge', async () => {
  const member = await consenting();
  await member.delete('/v1/me', { data: { confirmation: 'DELETE' } });

  await runJobs();

  expect(await server.db.selectFrom('nudges').selectAll().execute()).toEqual([]);
});
