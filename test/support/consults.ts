import { WEEKDAYS } from '@/core/consults/hours';
import { HOUR_MS, shiftInstant } from '@/core/time';
import { grantPremium } from '@/server/billing/grants';
import { clock, NOW } from '@/test/support/clock';

export const hoursAhead = (hours) => shiftInstant(NOW, hours * HOUR_MS);

const ALWAYS = WEEKDAYS.map((weekday) => ({ weekday, from: '00:00', to: '00:00' }));

export async function openCoach(server, fields = {}, hours = ALWAYS) {
  const coach = await server.coach(fields);
  await coach.put('/v1/coach/hours', { hours });
  return coach;
}

export async function premiumMember(server, fields = {}) {
  const member = await server.member(fields);
  await grantPremium(server.db, member.user, '2027-12-31', clock.now());
  return member;
}

export const book = (member, coach, start, rest = {}) =>
  member.post('/v1/consults', { coachId: coach.id, start, ...rest });

export const consultsOf = async (person) => (await person.get('/v1/consults')).data.consults;

export const sessionsSeenBy = async (person) =>
  (await person.get('/v1/live-sessions')).data.sessions;

export const startsSeenBy = async (member, params = {}) =>
  (await member.get('/v1/slots', { params })).data.slots.map(({ start }) => start);

export async function bookedConsult(server, start = hoursAhead(3)) {
  const [member, coach] = await Promise.all([premiumMember(server), openCoach(server)]);
  return { member, coach, consult: (await book(member, coach, start)).data };
}

/** Books one, and moves the clock to its start. */
export async function startingConsult(server) {
  const booked = await bookedConsult(server);
  clock.set(booked.consult.start);
  return booked;
}

export async function hostedSession(server, plan = {}) {
  const host = await openCoach(server);
  const { data: session } = await host.post('/v1/live-sessions', {
    title: 'Chair yoga',
    start: NOW,
    ...plan,
  });
  return { host, session };
}
