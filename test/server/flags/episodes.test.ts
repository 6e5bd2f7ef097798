import fc from 'fast-check';
import { DAY_MS } from '@/core/time';
import { clock, NOW } from '@/test/support/clock';
import { minutesAgo, sensorReading } from '@/test/support/devices';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const reading = (mgdl, minutes) => sensorReading(mgdl, minutesAgo(minutes));
const flagsOf = (member) =>
  server.db
    .selectFrom('flags')
    .selectAll()
    .where('userId', '=', member.id)
    .orderBy('firstAt')
    .orderBy('side')
    .execute();
const markAllSeen = () => server.db.updateTable('flags').set({ seenAt: NOW }).execute();

test('two hours below 70, a reading every 5 minutes, raise one flag', async () => {
  const member = await server.member();

  for (let minutes = 120; minutes >= 0; minutes -= 5) await member.log(reading(65, minutes));

  expect(await flagsOf(member)).toMatchObject([
    { side: 'low', firstAt: minutesAgo(120), lastAt: NOW },
  ]);
});

test.each([
  [30, 1],
  [31, 2],
])('lows %i minutes apart raise %i', async (gap, count) => {
  const member = await server.member();

  await member.log(reading(65, gap));
  await member.log(reading(65, 0));

  expect(await flagsOf(member)).toHaveLength(count);
});

test('a low and a high are separate episodes', async () => {
  const member = await server.member();

  await member.log(reading(65, 20), reading(260, 0));

  expect(await flagsOf(member)).toMatchObject([{ side: 'low' }, { side: 'high' }]);
});

test('a reading over 7 days old raises none', async () => {
  const member = await server.member();

  await member.log(reading(50, 7 * 1440 + 1));

  expect(await flagsOf(member)).toEqual([]);
});

test('deleting the reading that joined an episode splits it, however old it is by then', async () => {
  const member = await server.member();
  const middle = reading(45, 25);
  await member.log(reading(65, 50), middle, reading(60, 0));
  clock.advance(8 * DAY_MS);

  await member.delete(`/v1/entries/${middle.id}`);

  expect(await flagsOf(member)).toMatchObject([{ mgdl: 65 }, { mgdl: 60 }]);
});

test.each([
  ['stays seen as it goes on', 60, NOW],
  ['opens again when it turns urgent', 50, null],
])('an episode that a coach has seen %s', async (_, mgdl, seenAt) => {
  const member = await server.member();
  await member.log(reading(65, 5));
  await markAllSeen();
  const [{ id }] = await flagsOf(member);

  await member.log(reading(mgdl, 0));

  expect(await flagsOf(member)).toMatchObject([{ id, mgdl, seenAt }]);
});

test('readings raise the same flags in whatever order they arrive', async () => {
  const moments = fc.array(fc.tuple(fc.constantFrom(50, 65, 120, 260, 300), fc.nat(20)), {
    maxLength: 10,
  });
  const episodes = async (member) =>
    (await flagsOf(member)).map(({ side, mgdl, firstAt, lastAt }) => [side, mgdl, firstAt, lastAt]);

  await fc.assert(
    fc.asyncProperty(moments, async (values) => {
      const readings = values.map(([mgdl, step]) => reading(mgdl, step * 10));
      const [atOnce, oneByOne] = [await server.member(), await server.member()];
      await atOnce.log(...readings);
      for (const each of readings) await oneByOne.log(each);

      expect(await episodes(oneByOne)).toEqual(await episodes(atOnce));
    }),
    { numRuns: 25 },
  );
});

test("Today's episodes are those of the last 24 hours, newest first", async () => {
  const member = await server.member();
  await member.log(reading(50, 25 * 60), reading(62, 185), reading(58, 180), reading(270, 60));

  expect((await member.get('/v1/today/episodes')).data.episodes).toMatchObject([
    { side: 'high' },
    { side: 'low', firstAt: minutesAgo(185), worst: { mgdl: 58 } },
  ]);
});
