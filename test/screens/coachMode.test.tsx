import { userRoom } from '@/server/realtime/rooms';
import { glucose, weight } from '@/test/support/entries';
import { eventually, expectToSee, fill, tap, toggle, waitUntilGone } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

test('a coach marks a flag seen', async () => {
  const { member, coach } = await server.memberWithCoach();
  await member.log(glucose(55));
  await phone.openAs(coach, `/members/${member.id}`);

  await tap('Mark 55 mg/dL seen');

  await waitUntilGone('Open flags');
});

test("a coach reads a member's history", async () => {
  const { member, coach } = await server.memberWithCoach();
  await member.log(weight(82));

  await phone.openAs(coach, `/members/${member.id}/history`);

  await expectToSee('82 kg');
});

test('a coach invites a member to a program', async () => {
  const { member, coach } = await server.memberWithCoach();
  await phone.openAs(coach, `/members/${member.id}`);

  await tap('Programs');
  await tap('Invite to Everyday health');

  await expectToSee('Invited');
});

test('a member applies to coach', async () => {
  const member = await server.member();
  await phone.openAs(member, '/settings/coaching/edit');

  await tap('Trainer');
  await fill('About you', 'Certified personal trainer.');
  await tap('Send application');

  await expectToSee('Application sent');
  expect((await member.get('/v1/me/application')).data.application).toMatchObject({
    specialty: 'fitness',
    approval: 'waiting',
  });
});

test('an admin assigns a coach to a member who waits', async () => {
  const member = await server.member({ name: 'Noor Aziz', sharesLogs: true });
  await server.coach({ name: 'Tom Reed', specialty: 'fitness' });
  await phone.openAs(await server.admin(), '/admin/assignments');

  await tap(/Noor Aziz/);
  await toggle('Tom Reed', true);

  await eventually(async () => expect((await member.get('/v1/me')).data.hasCoach).toBe(true));
});

test('a member with the app open is told of a new coach', async () => {
  const [member, coach, admin] = [
    await server.member(),
    await server.coach({ name: 'Dr. Ito' }),
    await server.admin(),
  ];
  await phone.openAs(member);
  await eventually(() =>
    expect(server.api.io.sockets.adapter.rooms.has(userRoom(member.id))).toBe(true),
  );

  await admin.put(`/v1/people/${member.id}/coaches/${coach.id}`, {});

  await expectToSee('Dr. Ito is now your doctor');
});

test('a coach who also logs can book a consult of their own', async () => {
  await phone.openAs(await server.coach(), '/coach');

  await tap('My care');

  await expectToSee('Book consult');
});

test('a link to an admin screen takes a member to Today', async () => {
  await phone.openAs(await server.member(), '/admin/programs/new');

  await eventually(() => expect(phone.app.getPathname()).toBe('/'));
});
