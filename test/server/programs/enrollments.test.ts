import { DAY_MS } from '@/core/time';
import { clock } from '@/test/support/clock';
import {
  enrollmentIn,
  FREE_PROGRAM,
  join,
  programTitled,
  setState,
  tick,
} from '@/test/support/programs';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

async function memberOnDay(day, fields) {
  const member = await server.member(fields);
  await join(member, FREE_PROGRAM);
  clock.advance((day - 1) * DAY_MS);
  return member;
}

test("the day moves on at the member's own midnight", async () => {
  const member = await memberOnDay(1, { timezone: 'Asia/Tokyo' });

  clock.set('2027-03-11T00:00:00+09:00');

  expect(await enrollmentIn(member, FREE_PROGRAM)).toMatchObject({
    day: 2,
    todaysTasks: [{ day: 2 }, { day: 2 }],
  });
});

test('paused days do not advance', async () => {
  const member = await memberOnDay(3);
  await setState(member, FREE_PROGRAM, 'paused');
  clock.advance(5 * DAY_MS);

  await setState(member, FREE_PROGRAM, 'active');

  expect(await enrollmentIn(member, FREE_PROGRAM)).toMatchObject({ state: 'active', day: 3 });
});

test('a task ticked twice is done once', async () => {
  const member = await memberOnDay(1);

  await Promise.all([tick(member, FREE_PROGRAM, 'day-1'), tick(member, FREE_PROGRAM, 'day-1')]);

  expect((await enrollmentIn(member, FREE_PROGRAM)).completedTaskIds).toEqual(['day-1']);
});

test("tomorrow's task cannot be ticked", async () => {
  expect((await tick(await memberOnDay(1), FREE_PROGRAM, 'day-2')).status).toBe(404);
});

test.each([
  [13, 'active'],
  [14, 'completed'],
])('finishing a two-week program on day %d leaves it %s', async (day, state) => {
  const member = await memberOnDay(day);

  await setState(member, FREE_PROGRAM, 'completed');

  expect((await enrollmentIn(member, FREE_PROGRAM)).state).toBe(state);
});

test('joining again after leaving starts from day 1', async () => {
  const member = await memberOnDay(5);
  await setState(member, FREE_PROGRAM, 'left');

  await join(member, FREE_PROGRAM);

  expect((await enrollmentIn(member, FREE_PROGRAM)).day).toBe(1);
});

test("editing a program, even into a premium one, keeps a member's progress", async () => {
  const [member, admin] = [await memberOnDay(3), await server.admin()];
  await tick(member, FREE_PROGRAM, 'day-2');
  const program = await programTitled(admin, FREE_PROGRAM);

  await admin.put(`/v1/programs/${program.id}`, {
    ...program,
    weeks: 3,
    premium: true,
    tasks: program.tasks.slice(1),
  });

  expect(await enrollmentIn(member, FREE_PROGRAM)).toMatchObject({
    state: 'active',
    day: 3,
    dayCount: 21,
    completedTaskIds: ['day-2'],
  });
});
