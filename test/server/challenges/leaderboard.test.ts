import { clock } from '@/test/support/clock';
import { ok, openChallenge } from '@/test/support/community';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

const FINAL = '2027-03-15T12:00:00Z';
const ranksOf = (rows) => rows.map(({ rank }) => rank);

async function boardOf(totals) {
  const challenge = await openChallenge(server);
  return { challenge, members: await challenge.walkers(totals) };
}

test('equal totals share a rank', async () => {
  const { members } = await boardOf([900, 700, 700, 400]);

  expect(ranksOf((await members[0].board()).top)).toEqual([1, 2, 2, 4]);
});

test('pages that split a tie give the same rows and ranks as the top', async () => {
  const {
    challenge,
    members: [member],
  } = await boardOf([900, 700, 700, 700, 400]);
  const page = (cursor) =>
    ok(member.get(`${challenge.path}/rows`, { params: { limit: 2, cursor } }));

  const first = await page();
  const second = await page(first.next);
  const third = await page(second.next);

  expect([...first.rows, ...second.rows, ...third.rows]).toEqual((await member.board()).top);
  expect(third.next).toBeNull();
});

test('my row comes with two neighbours on each side', async () => {
  const { members } = await boardOf([900, 800, 800, 600, 500, 400, 300, 200]);

  const { around, me } = await members[4].board();

  expect(ranksOf(around)).toEqual([2, 4, 5, 6, 7]);
  expect(me).toEqual({ rank: 5, total: 500 });
});

test('the gap is to the next higher total, past those I tie with', async () => {
  const { members } = await boardOf([900, 700, 700]);

  const boards = await Promise.all(members.map((member) => member.board()));

  expect(boards.map(({ gap }) => gap)).toEqual([null, 200, 200]);
});

test('someone who has left is off the board', async () => {
  const { members } = await boardOf([900, 700]);

  await members[0].leave();

  expect(await members[0].board()).toMatchObject({ top: [{ rank: 1, total: 700 }], me: null });
});

test('a row has an alias and a total, and nothing else about its member', async () => {
  const {
    members: [member, other],
  } = await boardOf([900, 700]);

  const [row] = (await other.board()).top;

  expect(row).toEqual({
    id: expect.not.stringMatching(member.id),
    rank: 1,
    name: expect.stringMatching(/^\w+ \w+ \d+$/),
    total: 900,
    isMe: false,
  });
});

test('a page marker that is not ours is refused', async () => {
  const { admin, path } = await openChallenge(server);

  const reply = await admin.get(`${path}/rows`, { params: { cursor: '12_x' } });

  expect(reply.data.message).toBe('That page marker is not one of ours.');
});

test('the podium and the finishers get badges', async () => {
  const { members } = await boardOf([40_000, 30_000, 30_000, 20_000, 19_999]);

  clock.set(FINAL);

  expect(await Promise.all(members.map((member) => member.awards()))).toEqual([
    ['gold'],
    ['silver'],
    ['silver'],
    ['finisher'],
    [],
  ]);
});

test('there are no badges while results are provisional', async () => {
  const { members } = await boardOf([40_000]);

  clock.set('2027-03-14T23:00:00Z');

  expect(await members[0].awards()).toEqual([]);
});

test('disqualifying the winner passes the medal on', async () => {
  const { challenge, members } = await boardOf([40_000, 30_000]);
  clock.set(FINAL);

  await challenge.admin.sanction(await challenge.caseOf(members[0]), 'disqualify');

  expect([await members[0].awards(), await members[1].awards()]).toEqual([[], ['gold']]);
});
