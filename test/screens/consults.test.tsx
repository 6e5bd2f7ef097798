import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { clock } from '@/test/support/clock';
import {
  book,
  bookedConsult,
  hostedSession,
  hoursAhead,
  openCoach,
  premiumMember,
  sessionsSeenBy,
  startingConsult,
} from '@/test/support/consults';
import { eventually, expectToSee, fill, isShown, tap, toggle } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);
const expectReminders = (reminders) =>
  eventually(async () => expect(await phone.services.push.pending()).toMatchObject(reminders));
const WAITING = 'Waiting for Dr. Ada Quill';

describe('booking', () => {
  test("a London coach's 14:00 moves in New York when only New York has changed clocks", async () => {
    await openCoach(server, { timezone: 'Europe/London' }, [
      { weekday: 'Friday', from: '14:00', to: '14:30' },
    ]);
    await phone.openAs(
      await premiumMember(server, { timezone: 'America/New_York' }),
      '/consults/new',
    );

    await expectToSee('9:00 AM');
    await tap('Fri, Mar 19');
    await expectToSee('10:00 AM');
  });

  test('it offers to share logs', async () => {
    const member = await premiumMember(server);
    await openCoach(server);
    await phone.openAs(member, '/consults/new');

    await tap(/^3:00 PM/);
    await toggle('Share my logs', true);
    await tap('Confirm booking');

    await expectToSee('Consult booked');
    expect((await member.get('/v1/me')).data.sharesLogs).toBe(true);
  });

  test('a slot taken meanwhile is said to have gone', async () => {
    const coach = await openCoach(server);
    await phone.openAs(await premiumMember(server), '/consults/new');
    await tap(/^3:00 PM/);

    await book(await premiumMember(server), coach, hoursAhead(3));
    await tap('Confirm booking');

    await expectToSee('That time has gone. Pick another.');
  });

  test('on the free plan a slot leads to the paywall', async () => {
    await openCoach(server);
    await phone.openAs(await server.member(), '/consults/new');

    await tap(/^3:00 PM/);

    expect(phone.app.getPathname()).toBe('/paywall');
  });
});

describe('a coach', () => {
  test('publishes hours', async () => {
    const coach = await server.coach();
    await phone.openAs(coach, '/consults/hours/edit');

    await tap('Add hours on Monday');
    await fill('Monday to', '08:00');
    await expectToSee('End at least 30 minutes after the start.');
    await fill('Monday from', '07:00');
    await tap('Publish hours');

    await expectToSee('Hours published');
    expect((await coach.get('/v1/coach/hours')).data.hours).toEqual([
      { weekday: 'Monday', from: '07:00', to: '08:00' },
    ]);
  });

  test('has a reminder until they cancel', async () => {
    const { coach } = await bookedConsult(server);
    await phone.services.push.requestPermission();
    await phone.openAs(coach, '/coach');
    await expectReminders([{ at: hoursAhead(2.75) }]);

    await tap('Calendar');
    await tap('Cancel Today, 3:00 PM');
    await tap('Cancel consult');

    await expectToSee('Cancelled');
    await expectReminders([]);
  });

  test('schedules a session and hosts it', async () => {
    await phone.openAs(await server.coach(), '/coach');
    await tap('Calendar');

    await tap(/Schedule a live session/);
    await fill('Title', 'Chair yoga');
    await fill('Start date', '2027-03-10');
    await fill('Start time', '12:05');
    await tap('Schedule');
    await tap('Go live: Chair yoga');

    await expectToSee('Live · 0 watching');
  });
});

describe('a call', () => {
  test('Join shows from 5 minutes before', async () => {
    const { member } = await bookedConsult(server);
    clock.set('2027-03-10T14:54:00Z');
    await phone.openAs(member);
    await expectToSee('Consult with Dr. Ada Quill');
    expect(isShown('Join')).toBe(false);

    clock.set('2027-03-10T14:55:00Z');
    await phone.returnFromBackground();
    await tap('Join');

    await expectToSee(WAITING);
  });

  test('mute, flip and end reach the camera', async () => {
    await phone.openAs((await startingConsult(server)).member);
    await tap('Join');
    await expectToSee(WAITING);

    await tap('Mute');
    await tap('Flip camera');
    await tap('End');

    const [camera] = phone.services.calling.cameras;
    expect(camera.getTracks()).toMatchObject([{ enabled: false }, { facingMode: 'environment' }]);
    expect(camera.isClosed).toBe(true);
  });

  test('going back asks before it ends the call', async () => {
    await phone.openAs((await startingConsult(server)).member);
    await tap('Join');
    await expectToSee(WAITING);

    await act(async () => router.back());

    await expectToSee('Leave this call?');
    expect(phone.services.calling.cameras[0].isClosed).toBe(false);
  });

  test('a refused camera says so, and offers to rejoin', async () => {
    jest
      .spyOn(phone.services.calling, 'openCamera')
      .mockRejectedValueOnce(new Error('Permission denied.'));
    await phone.openAs((await startingConsult(server)).member);

    await tap('Join');
    await expectToSee('No camera or microphone');
    await tap('Rejoin');

    await expectToSee(WAITING);
  });

  test('a dropped connection says so, and offers to rejoin', async () => {
    await phone.openAs((await startingConsult(server)).member);
    await tap('Join');
    await expectToSee(WAITING);

    await phone.goOffline();
    await expectToSee('The connection dropped');
    await phone.goOnline();
    await tap('Rejoin');

    await expectToSee(WAITING);
  });

  test('a free member takes a seat from Community, with no camera', async () => {
    const { host } = await hostedSession(server);
    await phone.openAs(await server.member(), '/community');

    await tap('Live sessions');
    await expectToSee('6 of 6 seats free');
    await tap('Join: Chair yoga');

    await expectToSee('Waiting for the host');
    expect(await sessionsSeenBy(host)).toMatchObject([{ seatsTaken: 1 }]);
    expect(phone.services.calling.cameras).toEqual([]);
  });
});
