import { book, consultsOf, hoursAhead, openCoach, premiumMember } from '@/test/support/consults';
import { eventually, expectToSee, isShown, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

test('a slot 1 h ahead is not offered, and is refused', async () => {
  const [member, coach] = [await premiumMember(server), await openCoach(server)];
  await phone.openAs(member, '/consults/new');

  await expectToSee('2:00 PM');

  expect(isShown('1:00 PM')).toBe(false);
  expect((await book(member, coach, hoursAhead(1))).data.message).toBe(
    'Book at least 2 hours ahead.',
  );
});

test('a slot 3 h ahead is booked, with a reminder 15 minutes before', async () => {
  const member = await premiumMember(server);
  await openCoach(server);
  await phone.openAs(member);

  await tap('Coach');
  await tap('Book consult');
  await tap('3:00 PM with Dr. Ada Quill');
  await tap('Confirm booking');

  await expectToSee('Booked');
  expect(await consultsOf(member)).toMatchObject([{ start: hoursAhead(3), state: 'booked' }]);
  await eventually(async () =>
    expect(await phone.services.push.pending()).toMatchObject([{ at: hoursAhead(2.75) }]),
  );
});
