import { DAY_MS } from '@/core/time';
import { reportStore, subscribe } from '@/test/support/billing';
import { clock } from '@/test/support/clock';
import {
  enrollmentIn,
  FREE_PROGRAM,
  join,
  OTHER_FREE_PROGRAM,
  PREMIUM_PROGRAM,
  programTitled,
  setState,
  tick,
} from '@/test/support/programs';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

async function memberWhosePremiumEndedOnDay3(...titles) {
  const member = await server.member();
  const store = await subscribe(member);
  for (const title of titles) await join(member, title);
  await tick(member, titles[0], 'day-1');
  clock.advance(2 * DAY_MS);
  await store.lapse();
  await reportStore(member, store);
  clock.advance(6 * DAY_MS);
  return member;
}

test('a free member cannot join a premium program', async () => {
  expect((await join(await server.member(), PREMIUM_PROGRAM)).data.code).toBe('premium_required');
});

test("a free member is served only a premium program's first day", async () => {
  const { tasks } = await programTitled(await server.member(), PREMIUM_PROGRAM);

  expect(tasks.map(({ day }) => day)).toEqual([1, 1]);
});

test('a free member who joins two free programs at once gets one', async () => {
  const member = await server.member();

  const replies = await Promise.all([join(member, FREE_PROGRAM), join(member, OTHER_FREE_PROGRAM)]);

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
});

test("a coach's invitation does not get round the plan", async () => {
  const { member, coach } = await server.memberWithCoach();
  const { id } = await programTitled(coach, PREMIUM_PROGRAM);

  const invitation = await coach.post(`/v1/programs/${id}/invitation`, { memberId: member.id });

  expect([invitation.status, (await join(member, PREMIUM_PROGRAM)).status]).toEqual([200, 403]);
});

test('when premium ends, a premium program pauses with its progress', async () => {
  const member = await memberWhosePremiumEndedOnDay3(PREMIUM_PROGRAM);

  expect(await enrollmentIn(member, PREMIUM_PROGRAM)).toMatchObject({
    state: 'paused',
    day: 3,
    todaysTasks: [],
    completedTaskIds: ['day-1'],
  });
});

test('it cannot be resumed without premium', async () => {
  const member = await memberWhosePremiumEndedOnDay3(PREMIUM_PROGRAM);

  expect((await setState(member, PREMIUM_PROGRAM, 'active')).data.code).toBe('premium_required');
});

test('it carries on from the same day when premium is back', async () => {
  const member = await memberWhosePremiumEndedOnDay3(PREMIUM_PROGRAM);

  await subscribe(member);

  expect(await enrollmentIn(member, PREMIUM_PROGRAM)).toMatchObject({ state: 'active', day: 3 });
});

test('when premium ends, a second free program pauses', async () => {
  const member = await memberWhosePremiumEndedOnDay3(FREE_PROGRAM, OTHER_FREE_PROGRAM);

  expect((await member.get('/v1/enrollments')).data.enrollments).toMatchObject([
    { title: FREE_PROGRAM, state: 'active' },
    { title: OTHER_FREE_PROGRAM, state: 'paused' },
  ]);
});

test('leaving the first free program lets the second resume', async () => {
  const member = await memberWhosePremiumEndedOnDay3(FREE_PROGRAM, OTHER_FREE_PROGRAM);
  await setState(member, FREE_PROGRAM, 'left');

  await setState(member, OTHER_FREE_PROGRAM, 'active');

  expect(await enrollmentIn(member, OTHER_FREE_PROGRAM)).toMatchObject({ state: 'active', day: 3 });
});
