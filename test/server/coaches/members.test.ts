import { assignCoach } from '@/server/coaches/assignments';
import { clock } from '@/test/support/clock';
import { glucose } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const membersOf = async (coach) => (await coach.get('/v1/coach/members')).data.members;
const statusOfReading = async (coach, member) =>
  (await coach.get(`/v1/entries?memberId=${member.id}`)).status;

test('members come most urgent first: below 54, below 70, above 250, then the rest', async () => {
  const coach = await server.coach();
  for (const [name, mgdl] of Object.entries({ Ann: 100, Bo: 300, Cy: 54, Di: 53 })) {
    const member = await server.member({ name, sharesLogs: true });
    await assignCoach(server.db, member.id, coach.id, clock.now());
    await member.log(glucose(mgdl));
  }

  expect((await membersOf(coach)).map(({ name }) => name)).toEqual(['Di', 'Cy', 'Bo', 'Ann']);
});

test("a member's flags come most urgent first, and then newest first", async () => {
  const { member, coach } = await server.memberWithCoach();
  await member.log(
    ...[53, 54, 69, 300].map((mgdl, hour) =>
      glucose(mgdl, { takenAt: `2027-03-10T0${hour}:00:00Z` }),
    ),
  );

  const { flags } = (await coach.get(`/v1/coach/members/${member.id}`)).data;

  expect(flags.map(({ mgdl }) => mgdl)).toEqual([53, 69, 54, 300]);
});

test('the last glucose is the newest by its time, not by its arrival', async () => {
  const { member, coach } = await server.memberWithCoach();
  await member.log(glucose(120, { takenAt: '2027-03-10T11:00:00.000Z' }));

  await member.log(glucose(90, { takenAt: '2027-03-10T08:00:00.000Z' }));

  expect(await membersOf(coach)).toMatchObject([
    { lastGlucose: { mgdl: 120 }, lastGlucoseAt: '2027-03-10T11:00:00.000Z' },
  ]);
});

test('marking flags seen leaves open one that was raised meanwhile', async () => {
  const { member, coach } = await server.memberWithCoach();
  await member.log(glucose(55));
  const { flags } = (await coach.get(`/v1/coach/members/${member.id}`)).data;
  await member.log(glucose(300));

  await coach.post(`/v1/coach/members/${member.id}/seen`, { flagIds: flags.map(({ id }) => id) });

  expect(await membersOf(coach)).toMatchObject([{ openFlags: 1, worstMgdl: 300 }]);
});

test("a coach cannot mark another coach's flags through a member of their own", async () => {
  const [ours, theirs] = [await server.memberWithCoach(), await server.memberWithCoach()];
  await theirs.member.log(glucose(55));
  const { flags } = (await theirs.coach.get(`/v1/coach/members/${theirs.member.id}`)).data;

  await ours.coach.post(`/v1/coach/members/${ours.member.id}/seen`, { flagIds: [flags[0].id] });

  expect(await membersOf(theirs.coach)).toMatchObject([{ openFlags: 1 }]);
});

test('open flags are counted up to 100, and the worst is taken from them all', async () => {
  const { member, coach } = await server.memberWithCoach();

  await member.log(...Array.from({ length: 120 }, (_, index) => glucose(281 + index)));

  expect(await membersOf(coach)).toMatchObject([{ openFlags: 100, worstMgdl: 400 }]);
});

test.each([
  ['the member stops sharing', ({ member }) => member.patch('/v1/me', { sharesLogs: false })],
  ['the member leaves them', ({ member, coach }) => member.delete(`/v1/me/coaches/${coach.id}`)],
  [
    'an admin ends the assignment',
    ({ member, coach, admin }) => admin.delete(`/v1/people/${member.id}/coaches/${coach.id}`),
  ],
  [
    'their approval is withdrawn',
    ({ coach, admin }) => admin.put(`/v1/coaches/${coach.id}/approval`, { isApproved: false }),
  ],
])('a coach loses access at once when %s', async (_name, endAccess) => {
  const { member, coach } = await server.memberWithCoach();
  const before = await statusOfReading(coach, member);

  await endAccess({ member, coach, admin: await server.admin() });

  expect([before, await statusOfReading(coach, member)]).toEqual([200, 404]);
});

test('a member who does not share is not on the list', async () => {
  const { coach } = await server.memberWithCoach({ sharesLogs: false });

  expect(await membersOf(coach)).toEqual([]);
});

test("an admin's list has only their own assigned members", async () => {
  const admin = await server.admin();
  const own = await server.member({ sharesLogs: true });
  await server.memberWithCoach();

  await admin.put(`/v1/people/${own.id}/coaches/${admin.id}`, {});

  expect(await membersOf(admin)).toMatchObject([{ id: own.id }]);
});
