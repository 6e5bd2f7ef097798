import { clock } from '@/test/support/clock';
import { eventually, expectToSee, tap } from '@/test/support/gestures';
import { addMedication } from '@/test/support/medicines';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

test('one tap at 08:30 marks the 08:00 dose taken, and it is never missed', async () => {
  clock.set('2027-03-10T06:00:00Z');
  const member = await server.member();
  await addMedication(member, { name: 'Metformin', schedule: ['08:00'] });
  clock.set('2027-03-10T08:30:00Z');
  await phone.openAs(member);

  await tap('Take Metformin, 8:00 AM');

  await eventually(async () =>
    expect(await member.entries()).toMatchObject([
      { type: 'medicine', value: { status: 'taken' } },
    ]),
  );
  clock.set('2027-03-10T18:00:00Z');
  await tap('Trends');
  await expectToSee('100% taken');
});
