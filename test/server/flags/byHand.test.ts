import { glucose } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const flagsSeenBy = async (coach) =>
  (await coach.get('/v1/coach/members')).data.members[0].openFlags;

test('each low and each high adds a flag', async () => {
  const { member, coach } = await server.memberWithCoach();

  await member.log(glucose(69), glucose(60), glucose(251));

  expect(await flagsSeenBy(coach)).toBe(3);
});

test('70 and 250 add no flag', async () => {
  const { member, coach } = await server.memberWithCoach();

  await member.log(glucose(70), glucose(250));

  expect(await flagsSeenBy(coach)).toBe(0);
});

test('correcting a low withdraws its flag', async () => {
  const { member, coach } = await server.memberWithCoach();
  const low = glucose(55);
  await member.log(low);

  await member.log(glucose(155, { id: low.id }));

  expect(await flagsSeenBy(coach)).toBe(0);
});

test('deleting a low withdraws its flag', async () => {
  const { member, coach } = await server.memberWithCoach();
  const low = glucose(55);
  await member.log(low);

  await member.delete(`/v1/entries/${low.id}`);

  expect(await flagsSeenBy(coach)).toBe(0);
});

test('editing only the note leaves a seen flag seen', async () => {
  const { member, coach } = await server.memberWithCoach();
  const low = glucose(55);
  await member.log(low);
  await server.db.updateTable('flags').set({ seenAt: low.takenAt }).execute();

  await member.log({ ...low, note: 'After a run' });

  expect(await flagsSeenBy(coach)).toBe(0);
});
