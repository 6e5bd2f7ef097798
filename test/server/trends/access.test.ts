import { setUpServer } from '@/test/support/server';
import { daysAgo, lastDays, testedMeal } from '@/test/support/trends';

const server = setUpServer();
const lunch = testedMeal('Rice', daysAgo(1), [100, 185, 140]);

describe.each([
  ['glucose', 'glucose'],
  ['typical day', 'typical-day'],
  ['day', 'day'],
  ['ranked meals', 'meals'],
  ['meal response', `meals/${lunch[0].id}`],
  ['indicators', 'indicators'],
  ['report', 'report'],
])("a member's %s", (_, route) => {
  const ask = (viewer, member) =>
    viewer.get(`/v1/trends/${route}`, {
      params: { ...lastDays(7), day: '2027-03-09', memberId: member.id },
    });

  test('is the same for their coach', async () => {
    const { member, coach } = await server.memberWithCoach({ timezone: 'America/Los_Angeles' });
    await member.log(...lunch);

    const { status, data } = await ask(coach, member);

    expect(status).toBe(200);
    expect(data).toEqual((await ask(member, member)).data);
  });

  test('is not found by another coach', async () => {
    const { member } = await server.memberWithCoach();
    await member.log(...lunch);

    expect((await ask(await server.coach(), member)).status).toBe(404);
  });
});
