import { meal } from '@/test/support/entries';
import { eventually, expectToSee, field, fill, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

async function startMealOfRoti() {
  const member = await server.member();
  await phone.openAs(member, '/log/meal');
  await fill('Add a food', 'roti');
  await tap(/^Roti/);
  return member;
}

test('a recent meal is repeated in two taps', async () => {
  const member = await server.member();
  const dinner = meal('Lentil soup', 30, { takenAt: '2027-03-08T18:00:00Z' });
  await member.log(dinner);
  await phone.openAs(member);

  await tap('Log meal');
  await tap('Log Lentil soup again');

  await eventually(async () =>
    expect(await member.entries()).toMatchObject([{ value: dinner.value }, { id: dinner.id }]),
  );
  expect(phone.app.getPathname()).toBe('/');
});

test('a searched food takes four taps, one of them on the field, even offline', async () => {
  await phone.openAs(await server.member());
  await phone.goOffline();

  await tap('Log meal');
  await fill('Add a food', 'chapatti');
  await tap(/^Roti/);
  await tap('Save');

  await expectToSee('Saved 19 g carbs');
});

test('carbs follow the portion as it is typed', async () => {
  await startMealOfRoti();

  await fill('Portion', '1');
  await fill('Portion', '100');

  await expectToSee('46 g carbs');
});

test('corrected carbs are the ones that a portion scales', async () => {
  await startMealOfRoti();

  await fill('Carbs', '25');
  await tap('2×');

  expect((await field('Carbs')).props.value).toBe('50');
});

test('a meal without a food is not saved', async () => {
  await phone.openAs(await server.member(), '/log/meal');

  await tap('Save');

  await expectToSee('Add at least one food.');
});

test("a member's own food joins the meal and their account", async () => {
  const member = await server.member();
  await phone.openAs(member, '/log/meal');

  await fill('Add a food', "Nani's khichdi");
  await tap('Add as my own food');
  await fill('Carbs', '42');
  await tap('Add, and keep in my foods');

  await expectToSee('42 g carbs');
  expect((await member.get('/v1/foods')).data.foods).toMatchObject([
    { name: "Nani's khichdi", carbsG: 42 },
  ]);
});

test('a pinned food is offered without a search', async () => {
  await phone.openAs(await server.member(), '/log/meal');

  await fill('Add a food', 'banana');
  await tap('Pin Banana');
  await fill('Add a food', '');

  await expectToSee('Pinned foods');
});

test('a meal can be kept under a name', async () => {
  const member = await startMealOfRoti();

  await tap('Keep meal');
  await fill('Meal name', 'Light lunch');
  await tap('Add to saved meals');

  await expectToSee('Added to your saved meals');
  expect((await member.get('/v1/meals')).data.meals).toMatchObject([
    { name: 'Light lunch', items: [{ name: 'Roti' }] },
  ]);
});
