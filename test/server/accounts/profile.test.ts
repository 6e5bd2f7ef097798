import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const memberIdsOf = async (coach) =>
  (await coach.get('/v1/coach/members')).data.members.map(({ id }) => id);

async function memberWhoShares() {
  const member = await server.member();
  await member.patch('/v1/me', { sharesLogs: true });
  return member;
}

test('plan and role in a profile update change nothing', async () => {
  const member = await server.member();

  const { data } = await member.patch('/v1/me', { plan: 'premium', role: 'admin' });

  expect(data).toMatchObject({ plan: 'free', role: 'member' });
});

test('a bad field is refused in words fit to show', async () => {
  const member = await server.member();

  const reply = await member.patch('/v1/me', { heightCm: 5.9 });

  expect(reply).toMatchObject({
    status: 400,
    data: { message: 'Height must be between 50 and 260 cm.' },
  });
});

test('sharing assigns the doctor with the fewest members', async () => {
  await server.memberWithCoach();
  const idleDoctor = await server.coach({ specialty: 'doctor' });

  const member = await memberWhoShares();

  expect(await memberIdsOf(idleDoctor)).toEqual([member.id]);
});

test('a busy doctor comes before an idle nutritionist', async () => {
  await server.coach({ specialty: 'nutrition' });
  const { coach: doctor } = await server.memberWithCoach();

  const member = await memberWhoShares();

  expect(await memberIdsOf(doctor)).toContain(member.id);
});

test('with no doctor, sharing assigns a nutritionist', async () => {
  await server.coach({ specialty: 'fitness' });
  const nutritionist = await server.coach({ specialty: 'nutrition' });

  const member = await memberWhoShares();

  expect(await memberIdsOf(nutritionist)).toEqual([member.id]);
});

test('declining to share assigns nobody', async () => {
  await server.coach();
  const member = await server.member();

  expect((await member.patch('/v1/me', { sharesLogs: false })).data.hasCoach).toBe(false);
});
