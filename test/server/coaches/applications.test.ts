import { setUpServer } from '@/test/support/server';

const server = setUpServer();

async function applicant() {
  const member = await server.member();
  await member.put('/v1/me/application', {
    specialty: 'doctor',
    bio: 'Ten years in a diabetes clinic.',
  });
  return member;
}

test.each([
  [true, 'coach'],
  [false, 'member'],
])('with isApproved %s, the applicant is a %s', async (isApproved, role) => {
  const [hopeful, admin] = [await applicant(), await server.admin()];

  await admin.put(`/v1/coaches/${hopeful.id}/approval`, { isApproved });

  expect((await hopeful.get('/v1/me')).data.role).toBe(role);
});

test('an unapproved coach cannot be assigned by an admin', async () => {
  const [hopeful, member, admin] = [await applicant(), await server.member(), await server.admin()];

  expect((await admin.put(`/v1/people/${member.id}/coaches/${hopeful.id}`, {})).status).toBe(409);
});

test('with only an unapproved coach, a member who shares waits for one', async () => {
  await applicant();
  const [member, admin] = [await server.member(), await server.admin()];

  await member.patch('/v1/me', { sharesLogs: true });

  expect((await admin.get('/v1/people/waiting')).data.people).toMatchObject([{ id: member.id }]);
});

test('an approved trainer cannot turn into a doctor', async () => {
  const trainer = await server.coach({ specialty: 'fitness' });

  expect(
    (await trainer.put('/v1/me/application', { specialty: 'doctor', bio: 'Trust me.' })).status,
  ).toBe(409);
});
