import { clock, NOW } from '@/test/support/clock';
import { addMedication, mark } from '@/test/support/medicines';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const WEEK = { from: '2027-03-04T00:00:00Z', to: '2027-03-11T00:00:00Z' };
const trend = (viewer, params) =>
  viewer.get('/v1/trends/adherence', { params: { ...WEEK, ...params } });

const TAKEN_THEN_MISSED = [
  { day: '2027-03-09', taken: 1, skipped: 0, missed: 0 },
  { day: '2027-03-10', taken: 0, skipped: 0, missed: 1 },
];

async function takenYesterdayOnly() {
  clock.set('2027-03-09T06:00:00Z');
  const { member, coach } = await server.memberWithCoach();
  const medicine = await addMedication(member);
  clock.set(NOW);
  await member.log(mark(medicine, '2027-03-09T08:20Z'));
  return { member, coach, medicine };
}

test('an unmarked dose is missed in the trend, with no entry', async () => {
  const { member } = await takenYesterdayOnly();

  expect((await trend(member)).data.days).toEqual(TAKEN_THEN_MISSED);
  expect(await member.entries()).toHaveLength(1);
});

test('changing a schedule leaves past adherence as it was', async () => {
  const { member, medicine } = await takenYesterdayOnly();

  await addMedication(member, { schedule: ['01:00', '06:00', '22:00'] }, medicine.id);

  expect((await trend(member)).data.days).toEqual(TAKEN_THEN_MISSED);
});

test('a removed medicine leaves the list and stays in past adherence', async () => {
  const { member, medicine } = await takenYesterdayOnly();

  await member.delete(`/v1/medications/${medicine.id}`);

  expect((await member.get('/v1/medications')).data.medications).toEqual([]);
  expect((await trend(member)).data.days).toEqual(TAKEN_THEN_MISSED);
});

test("the member's coach sees the same adherence", async () => {
  const { member, coach } = await takenYesterdayOnly();

  expect((await trend(coach, { memberId: member.id })).data.days).toEqual(TAKEN_THEN_MISSED);
});

test('another coach does not', async () => {
  const { member } = await takenYesterdayOnly();

  expect((await trend(await server.coach(), { memberId: member.id })).status).toBe(404);
});

test.each([
  [{ schedule: [] }, 'Add at least one time.'],
  [{ frequency: 'weekdays' }, 'Choose at least one day.'],
  [{ schedule: ['8am'] }, 'Give the time as in 08:30.'],
])('%j is refused', async (fields, message) => {
  expect(await addMedication(await server.member(), fields)).toMatchObject({ message });
});
