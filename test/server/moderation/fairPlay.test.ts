import { ok, openChallenge, RULES } from '@/test/support/community';
import { deviceSteps, walk } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

async function underReview(steps = 60_000) {
  const challenge = await openChallenge(server, { deviceOnly: false });
  const member = await challenge.walker(steps);
  return { challenge, admin: challenge.admin, member, itsCase: await challenge.caseOf(member) };
}

const reportRow = async (reporter, member, reason) =>
  reporter.post(`/v1/leaderboard-rows/${(await member.row()).id}/reports`, { reason });
const walkOnDayOne = (steps) => walk(steps, { takenAt: `${RULES.start}T18:00:00Z` });

test('a day of 130,000 is listed for review, with its source', async () => {
  const { admin, entrant } = await openChallenge(server);
  const member = await entrant();

  await member.log(deviceSteps('2027-03-09', 130_000, { origin: 'Shaky Steps' }));

  const [item] = await admin.queue({ filter: 'leaderboards' });
  expect((await admin.caseFile(item)).row.days).toMatchObject([
    { day: '2027-03-09', device: 130_000, counted: 100_000, origin: 'Shaky Steps' },
  ]);
});

test('a day of exactly 50,000 is not reviewed', async () => {
  const { admin } = await underReview(50_000);

  expect(await admin.queue()).toEqual([]);
});

test('a big day that keeps growing is listed once', async () => {
  const { admin, member } = await underReview();

  await member.log(walkOnDayOne(90_000));

  expect(await admin.queue()).toMatchObject([{ reasons: ['big-day'] }]);
});

test('deleting a big day takes it out of the queue', async () => {
  const { admin, member } = await underReview();
  const [entry] = await member.entries();

  await member.delete(`/v1/entries/${entry.id}`);

  expect(await admin.queue()).toEqual([]);
});

test.each([
  [62_000, 0],
  [95_000, 1],
])('a day cleared at 60,000 that grows to %i makes %i queue items', async (steps, items) => {
  const { admin, member, itsCase } = await underReview();
  await ok(admin.post(`/v1/cases/${itsCase.id}/dismiss`, {}));

  await member.log(walkOnDayOne(steps));

  expect(await admin.queue()).toHaveLength(items);
});

test('a struck day leaves the total and the queue', async () => {
  const { admin, member, itsCase } = await underReview();
  await member.log(deviceSteps('2027-03-10', 700));

  await admin.sanction(itsCase, 'strike', { day: RULES.start });

  expect([await member.total(), await admin.queue()]).toEqual([700, []]);
});

test('the member sees why a day was struck', async () => {
  const { admin, member, itsCase } = await underReview();

  await admin.sanction(itsCase, 'strike', { day: RULES.start, reason: 'A shaken phone' });

  expect((await member.progress()).rulings).toMatchObject([
    { day: RULES.start, reason: 'A shaken phone' },
  ]);
});

test('a strike stands when the day is deleted and logged again', async () => {
  const { admin, member, itsCase } = await underReview();
  await admin.sanction(itsCase, 'strike', { day: RULES.start });
  await member.delete(`/v1/entries/${(await member.entries())[0].id}`);

  await member.log(walkOnDayOne(40_000));

  expect(await member.total()).toBe(0);
});

test.each(['strike', 'disqualify'])('reversing a %s gives the total back', async (action) => {
  const { admin, member, itsCase } = await underReview();
  await admin.sanction(itsCase, action, { day: RULES.start });

  await admin.reverse(action);

  expect(await member.total()).toBe(60_000);
});

test('a disqualification stands after leaving and rejoining', async () => {
  const { admin, member, itsCase } = await underReview();
  await admin.sanction(itsCase, 'disqualify');

  await member.leave();
  await member.join();

  expect(await member.board()).toMatchObject({ top: [], me: null });
});

describe('a name that is reset', () => {
  async function reset() {
    const review = await underReview(100);
    await review.member.rename('Rude Name');
    await review.admin.sanction(review.itsCase, 'reset-name');
    return review;
  }

  test('gives way to an alias on the board', async () => {
    const { member } = await reset();

    expect((await member.row()).name).toMatch(/^\w+ \w+ \d+$/);
  });

  test('cannot be chosen again', async () => {
    const { member } = await reset();

    expect((await member.rename('RUDE NAME')).data.code).toBe('name_not_allowed');
  });

  test('comes back when the reset is reversed', async () => {
    const { admin, member } = await reset();

    await admin.reverse('reset-name');

    expect((await member.row()).name).toBe('Rude Name');
  });
});

test('a reported name is kept as it was, though the member changes it', async () => {
  const { challenge, admin, member, itsCase } = await underReview(100);
  await member.rename('Rude Name');
  await reportRow(await challenge.entrant(), member, 'name');

  await member.rename('Nice Name');

  expect((await admin.caseFile(itsCase)).reports).toMatchObject([{ seenName: 'Rude Name' }]);
});

test('reporting a total twice makes one report', async () => {
  const { challenge, admin, member } = await underReview(100);
  const reporter = await challenge.entrant();

  await reportRow(reporter, member, 'total');
  await reportRow(reporter, member, 'total');

  expect(await admin.queue()).toMatchObject([{ subject: 'row', reasons: ['total'] }]);
});

test('three upheld reports of a row mute nobody', async () => {
  const { challenge, admin, member } = await underReview(100);

  for (const reporter of await challenge.walkers([1, 2, 3])) {
    await admin.uphold(await ok(reportRow(reporter, member, 'total')));
  }

  expect((await member.profile()).mutedUntil).toBeNull();
});
