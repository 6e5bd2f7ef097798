import { setUpServer } from '@/test/support/server';
import { memberWith, sensorTrace } from '@/test/support/trends';

const server = setUpServer();
const SUMMER = { from: '2026-07-01T00:00:00.000Z', to: '2026-07-05T00:00:00.000Z' };

async function viewsIn(timezone) {
  const readings = sensorTrace({
    from: SUMMER.from,
    hours: 96,
    mgdlAt: (index) => 80 + (index % 96),
  });
  const member = await memberWith(server, readings, { timezone });
  return {
    days: (await member.get('/v1/history')).data.entries.map(({ count }) => count),
    slices: (await member.trend('glucose', SUMMER)).slices,
    typicalDay: await member.trend('typical-day', SUMMER),
  };
}

// PostgreSQL does not know the first, and reads the second as having no summer time.
test.each([
  ['CTT', 'Asia/Shanghai'],
  ['CET', 'Europe/Brussels'],
])('History and trends in %s are those of %s', async (oldName, name) => {
  expect(await viewsIn(oldName)).toEqual(await viewsIn(name));
});
