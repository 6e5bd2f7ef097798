import { planSeenBy } from '@/test/support/billing';
import { eventually, expectToSee, fill, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { enrollmentIn, FREE_PROGRAM, join, programTitled } from '@/test/support/programs';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

test("one tap on Today ticks off the day's task", async () => {
  const member = await server.member();
  await join(member, FREE_PROGRAM);
  await phone.openAs(member);

  await tap('Walk for 10 minutes after your largest meal');

  await eventually(async () =>
    expect((await enrollmentIn(member, FREE_PROGRAM)).completedTaskIds).toEqual(['habit-1']),
  );
});

test('a second free program explains the limit', async () => {
  const member = await server.member();
  await join(member, FREE_PROGRAM);
  await phone.openAs(member, '/programs');

  await tap(/Everyday health/);
  await tap('Join');

  await expectToSee(/one program at a time/);
});

test('an admin writes a program', async () => {
  const admin = await server.admin();
  await phone.openAs(admin, '/admin/programs');

  await tap('New program');
  await fill('Title', 'Better sleep');
  await fill('Summary', 'A calmer evening.');
  await tap('Add a task');
  await fill('What to do', 'Dim the lights');
  await tap('Done');
  await tap('Save');

  await expectToSee('Better sleep');
  expect((await programTitled(admin, 'Better sleep')).tasks).toMatchObject([
    { day: 1, text: 'Dim the lights' },
  ]);
});

test('an admin grants premium to a member', async () => {
  const member = await server.member({ name: 'Noor Aziz' });
  await phone.openAs(await server.admin(), '/admin/premium');

  await tap(/Noor Aziz/);
  await tap('Grant Premium');

  await eventually(async () => expect(await planSeenBy(member)).toBe('premium'));
});
