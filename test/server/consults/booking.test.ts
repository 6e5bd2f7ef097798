import {
  book,
  bookedConsult,
  consultsOf,
  hoursAhead,
  openCoach,
  premiumMember,
  startsSeenBy,
} from '@/test/support/consults';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

test('of ten members who book one slot at once, one is booked and nine are told it has gone', async () => {
  const coach = await openCoach(server);
  const members = await Promise.all(Array.from({ length: 10 }, () => premiumMember(server)));

  const replies = await Promise.all(members.map((member) => book(member, coach, hoursAhead(3))));

  expect(replies.map(({ data }) => data.state ?? data.message).sort()).toEqual([
    ...Array(9).fill('That time has gone. Pick another.'),
    'booked',
  ]);
});

test('the database itself refuses consults that overlap', async () => {
  const { coach } = await bookedConsult(server, hoursAhead(3));
  const overlapping = {
    memberId: (await server.member()).id,
    coachId: coach.id,
    start: hoursAhead(3.25),
    end: hoursAhead(3.75),
  };

  await expect(server.db.insertInto('consults').values(overlapping).execute()).rejects.toThrow(
    'exclusion constraint',
  );
});

test('London and New York get the same instant in a week when only one has changed clocks', async () => {
  const coach = await openCoach(server, { timezone: 'Europe/London' }, [
    { weekday: 'Friday', from: '14:00', to: '14:30' },
  ]);
  const member = await premiumMember(server, { timezone: 'America/New_York' });

  const starts = await startsSeenBy(member);
  await book(member, coach, '2027-03-19T10:00:00-04:00');

  expect(starts).toEqual(['2027-03-12T14:00:00.000Z', '2027-03-19T14:00:00.000Z']);
  for (const person of [member, coach]) {
    expect(await consultsOf(person)).toMatchObject([{ start: starts[1], minutes: 30 }]);
  }
});

test('slots begin two hours ahead, and leave out what is booked', async () => {
  await bookedConsult(server, hoursAhead(2.5));
  expect((await startsSeenBy(await server.member())).slice(0, 2)).toEqual([
    hoursAhead(2),
    hoursAhead(3),
  ]);
});

test('slots are of the specialty asked for', async () => {
  await openCoach(server, { specialty: 'fitness' });
  const member = await server.member();

  expect(await startsSeenBy(member, { specialty: 'doctor' })).toEqual([]);
  expect(await startsSeenBy(member, { specialty: 'fitness' })).toContain(hoursAhead(2));
});

test.each([
  [1.5, 'too_soon'],
  [2, undefined],
  [3.25, 'not_offered'],
  [24 * 20, 'not_offered'],
])('booking %d hours ahead meets the refusal %s', async (hours, code) => {
  expect((await bookedConsult(server, hoursAhead(hours))).consult.code).toBe(code);
});

test('booking needs Premium', async () => {
  const { data } = await book(await server.member(), await openCoach(server), hoursAhead(3));
  expect(data.code).toBe('premium_required');
});

test('a member cannot hold two consults at one time', async () => {
  const member = await premiumMember(server);
  const coaches = [await openCoach(server), await openCoach(server)];

  const replies = await Promise.all(coaches.map((coach) => book(member, coach, hoursAhead(3))));

  expect(replies.map(({ data }) => data.state ?? data.code).sort()).toEqual([
    'already_booked',
    'booked',
  ]);
});

test.each([
  [undefined, 404],
  [true, 200],
])(
  'booking assigns the coach, who with shareLogs %s gets %i for the logs',
  async (shareLogs, status) => {
    const [member, coach] = [await premiumMember(server), await openCoach(server)];

    await book(member, coach, hoursAhead(3), { shareLogs });

    expect((await member.get('/v1/me/coaches')).data.coaches).toMatchObject([{ id: coach.id }]);
    expect((await coach.get(`/v1/coach/members/${member.id}`)).status).toBe(status);
  },
);

test('an unapproved coach can neither publish hours nor be booked', async () => {
  const applicant = await server.admin();
  await applicant.put('/v1/me/application', { specialty: 'doctor', bio: 'Trust me.' });

  expect((await applicant.put('/v1/coach/hours', { hours: [] })).data.code).toBe('not_approved');
  expect((await book(await premiumMember(server), applicant, hoursAhead(3))).status).toBe(404);
});

test.each([
  [[['10:00', '09:00']], 'End at least 30 minutes after'],
  [
    [
      ['09:00', '12:00'],
      ['11:30', '13:00'],
    ],
    'overlap others on Monday',
  ],
  [[['9am', '12:00']], 'as in 08:30'],
])('the hours %j are refused', async (ranges, words) => {
  const hours = ranges.map(([from, to]) => ({ weekday: 'Monday', from, to }));
  expect((await (await server.coach()).put('/v1/coach/hours', { hours })).data.message).toMatch(
    words,
  );
});

test('taking away hours keeps what is booked', async () => {
  const { member, coach } = await bookedConsult(server);

  await coach.put('/v1/coach/hours', { hours: [] });

  expect(await startsSeenBy(member)).toEqual([]);
  expect(await consultsOf(member)).toMatchObject([{ state: 'booked' }]);
});
