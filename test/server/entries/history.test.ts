import { minutesAgo, sensorReading } from '@/test/support/devices';
import { glucose, weight } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const history = async (viewer, params) => (await viewer.get('/v1/history', { params })).data;

test("a day's sensor readings fold into one item, beside what was logged by hand", async () => {
  const member = await server.member();
  await member.log(
    sensorReading(60, minutesAgo(10)),
    sensorReading(100, minutesAgo(5)),
    glucose(140),
  );

  expect((await history(member)).entries).toMatchObject([
    { type: 'glucose', source: 'manual' },
    { type: 'sensorDay', count: 2, lowest: 60, highest: 100, meanMgdl: 80, inRangePercent: 50 },
  ]);
});

test("days are the member's own, and a lone reading shows as itself", async () => {
  const member = await server.member({ timezone: 'America/New_York' });
  await member.log(
    ...['04:55', '05:00', '05:05'].map((time) => sensorReading(100, `2027-03-10T${time}:00Z`)),
  );

  expect((await history(member)).entries).toMatchObject([{ count: 2 }, { type: 'glucose' }]);
});

test.each([1, 2, 3])('pages of %i give each item once, in order', async (limit) => {
  const member = await server.member();
  const hours = [1, 3, 20, 30, 50, 70, 75, 200, 201];
  await member.log(
    ...hours.map((hour) => sensorReading(100, minutesAgo(hour * 60))),
    ...[2, 25, 26, 300].map((hour) => weight(82, { takenAt: minutesAgo(hour * 60) })),
  );

  const paged = [];
  let cursor;
  do {
    const page = await history(member, { limit, cursor });
    paged.push(...page.entries);
    cursor = page.next;
  } while (cursor);

  expect(paged).toHaveLength(9);
  expect(paged).toEqual((await history(member)).entries);
});

test("a coach reads an assigned member's folded days", async () => {
  const { member, coach } = await server.memberWithCoach();
  await member.log(sensorReading(90, minutesAgo(10)), sensorReading(100, minutesAgo(5)));

  expect((await history(coach, { memberId: member.id })).entries).toMatchObject([{ count: 2 }]);
});

test("another member's history is not found", async () => {
  const [member, other] = [await server.member(), await server.member()];

  expect((await history(other, { memberId: member.id })).code).toBe('not_found');
});
