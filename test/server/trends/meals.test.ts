import { NOW } from '@/test/support/clock';
import { meal } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';
import {
  daysAgo,
  lastDays,
  memberWith,
  minutesAfter,
  sensorTrace,
  testedMeal,
} from '@/test/support/trends';

const server = setUpServer();
const LUNCH = daysAgo(1);

async function responseTo([first, ...others]) {
  return (await memberWith(server, [first, ...others])).trend(`meals/${first.id}`);
}

async function rankingOf(rises) {
  const entries = rises.flatMap(([name, rise], index) =>
    testedMeal(name, daysAgo(index + 1), [100, 100 + rise, 100]),
  );
  return (await memberWith(server, entries)).trend('meals', lastDays(30));
}

test('a meal has the level before it, its peak rise and the level at 2 hours', async () => {
  expect(await responseTo(testedMeal('Rice', LUNCH, [100, 185, 140]))).toEqual({
    status: 'measured',
    beforeMgdl: 100,
    riseMgdl: 85,
    afterMgdl: 140,
  });
});

test("a sensor's readings past 2 hours are not the meal's", async () => {
  const climbing = sensorTrace({
    from: minutesAfter(LUNCH, -60),
    hours: 4,
    everyMinutes: 5,
    mgdlAt: (index) => 100 + index,
  });

  const response = await responseTo([meal('Pizza', 80, { takenAt: LUNCH }), ...climbing]);

  expect(response).toMatchObject({ beforeMgdl: 112, riseMgdl: 24, afterMgdl: 136 });
});

test.each([
  ['before it', 1],
  ['at 1 hour', 2],
  ['at 2 hours', 3],
])('a meal with no reading %s has no figure', async (_, missing) => {
  const entries = testedMeal('Rice', LUNCH, [100, 185, 140]).toSpliced(missing, 1);

  expect(await responseTo(entries)).toEqual({ status: 'tooFewReadings' });
});

test.each([-90, 0, 119])('another meal %i minutes later leaves no figure', async (minutes) => {
  const snack = meal('Cake', 40, { takenAt: minutesAfter(LUNCH, minutes) });

  expect(await responseTo([...testedMeal('Rice', LUNCH, [100, 185, 140]), snack])).toEqual({
    status: 'anotherMeal',
  });
});

test('a meal a full 2 hours later is outside the window', async () => {
  const snack = meal('Cake', 40, { takenAt: minutesAfter(LUNCH, 120) });

  expect((await responseTo([...testedMeal('Rice', LUNCH, [100, 185, 140]), snack])).status).toBe(
    'measured',
  );
});

test('a meal eaten an hour ago has no figure yet', async () => {
  expect(await responseTo([meal('Rice', 50, { takenAt: minutesAfter(NOW, -60) })])).toEqual({
    status: 'tooSoon',
  });
});

test("another member's meal is not found", async () => {
  const rice = meal('Rice', 50);
  await memberWith(server, [rice]);

  expect((await (await server.member()).get(`/v1/trends/meals/${rice.id}`)).status).toBe(404);
});

test('each meal is among either the gentlest or the steepest', async () => {
  expect(
    await rankingOf([
      ['Rice', 80],
      ['Eggs', 10],
      ['Pizza', 95],
      ['Soup', 30],
    ]),
  ).toMatchObject({
    gentlest: [{ name: 'Eggs' }, { name: 'Soup' }],
    steepest: [{ name: 'Pizza' }, { name: 'Rice' }],
  });
});

test('meals of the same foods are ranked as one, by their mean rise', async () => {
  const { gentlest } = await rankingOf([
    ['Rice', 80],
    ['rice', 60],
  ]);

  expect(gentlest).toEqual([
    { name: 'Rice', count: 2, carbsG: 50, riseMgdl: 70, lastAt: daysAgo(1) },
  ]);
});

test('a meal without a figure is counted but not ranked', async () => {
  const member = await memberWith(server, [meal('Rice', 50, { takenAt: LUNCH })]);

  expect(await member.trend('meals', lastDays(7))).toEqual({
    mealCount: 1,
    measuredCount: 0,
    gentlest: [],
    steepest: [],
  });
});
