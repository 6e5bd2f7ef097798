import {
  book,
  bookedConsult,
  consultsOf,
  hoursAhead,
  premiumMember,
  sessionsSeenBy,
  startsSeenBy,
} from '@/test/support/consults';
import { setUpServer } from '@/test/support/server';
import { expectToHear, openSocket } from '@/test/support/sockets';

const server = setUpServer();
const cancel = (person, { id }) => person.post(`/v1/consults/${id}/cancel`, {});
const deleteAccount = (person) => person.delete('/v1/me', { data: { confirmation: 'DELETE' } });
const withdraw = async ({ id }) =>
  (await server.admin()).put(`/v1/coaches/${id}/approval`, { isApproved: false });

test.each([
  [12, 'booked'],
  [11.5, 'slot_gone'],
])('after a cancellation %d hours before, the next to try gets %s', async (hours, outcome) => {
  const { member, coach, consult } = await bookedConsult(server, hoursAhead(hours));

  await cancel(member, consult);

  const { data } = await book(await premiumMember(server), coach, consult.start);
  expect(data.state ?? data.code).toBe(outcome);
});

test('a coach can cancel, and the member is told', async () => {
  const { member, coach, consult } = await bookedConsult(server);
  const socket = await openSocket(server, member);

  await cancel(coach, consult);

  await expectToHear(socket, 'changed', 'calendar');
  expect(await consultsOf(member)).toMatchObject([{ state: 'cancelled', cancelledBy: 'coach' }]);
});

test('a stranger neither sees nor cancels a consult', async () => {
  const { consult } = await bookedConsult(server);
  const stranger = await server.admin();

  expect(await consultsOf(stranger)).toEqual([]);
  expect((await cancel(stranger, consult)).status).toBe(404);
});

test("deleting a member's account cancels their consult and frees its slot, however late", async () => {
  const { member, coach, consult } = await bookedConsult(server);

  await deleteAccount(member);

  expect(await consultsOf(coach)).toMatchObject([{ state: 'cancelled', memberName: '' }]);
  expect(await startsSeenBy(await server.member())).toContain(consult.start);
});

test.each([
  ['withdrawing their approval', withdraw],
  ['deleting their account', deleteAccount],
])("%s clears a coach's consults, sessions and hours", async (_name, retire) => {
  const { member, coach } = await bookedConsult(server);
  await coach.post('/v1/live-sessions', { title: 'Yoga', start: hoursAhead(24) });

  await retire(coach);

  expect(await consultsOf(member)).toMatchObject([{ state: 'cancelled', cancelledBy: 'coach' }]);
  expect(await sessionsSeenBy(member)).toEqual([]);
  expect(await server.db.selectFrom('coachHours').selectAll().execute()).toEqual([]);
});

test.each([
  ['withdrawing an approval', withdraw],
  ['deleting an account', deleteAccount],
])('%s tells whoever loses a consult', async (_name, retire) => {
  const { member, coach } = await bookedConsult(server);
  const socket = await openSocket(server, member);

  await retire(coach);

  await expectToHear(socket, 'changed', 'calendar');
});
