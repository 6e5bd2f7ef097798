import { expectToSee, fill, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

beforeEach(async () => {
  phone.services.phoneZone = () => 'Pacific/Auckland';
  await phone.openAs({ login: 'newcomer' });
});

async function answerEveryStep() {
  await fill('Name', 'Mere Parata');
  await fill('Birth year', '1984');
  await tap('Female');
  await fill('Height', '165');
  await fill('Weight', '78,5');
  await tap('Continue');
  await tap('PCOS');
  await tap('Hormonal balance');
  await tap('Continue');
  await tap('mmol/L');
  await tap('Add a time');
  await tap('Continue');
  await tap('Share my logs');
  await expectToSee(/Apple Health|Health Connect|health app/i);
  await tap('Not now');
  await tap('Not now');
}

test('every answer goes on the profile', async () => {
  await answerEveryStep();

  expect(await server.db.selectFrom('users').selectAll().executeTakeFirst()).toMatchObject({
    name: 'Mere Parata',
    birthYear: 1984,
    sex: 'female',
    heightCm: 165,
    weightKg: 78.5,
    conditions: ['pcos'],
    goals: ['hormonalBalance'],
    glucoseUnit: 'mmol/L',
    reminderTimes: ['08:00'],
    sharesLogs: true,
    timezone: 'Pacific/Auckland',
  });
});

test('the weight makes no entry, so Today starts empty', async () => {
  await answerEveryStep();

  await tap('Skip for now');

  await expectToSee('Log your first meal or reading');
});

test('joining a program at the end leads to its first tasks on Today', async () => {
  await answerEveryStep();

  await tap(/Everyday health/);
  await tap('Join');

  await expectToSee('Log your first meal or reading');
  await expectToSee('Day 1 of 21');
});

test('a step with a missing answer says which', async () => {
  await tap('Continue');

  await expectToSee('Enter your name.');
});
