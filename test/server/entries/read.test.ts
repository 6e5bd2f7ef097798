import { newestFirst } from '@/core/entries/entry';
import { glucose, walk, weight } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

test('paging gives each entry once, newest first, even when times are equal', async () => {
  const member = await server.member();
  const logged = ['08', '09', '10'].flatMap((hour) => {
    const takenAt = `2027-03-10T${hour}:00:00.000Z`;
    return [glucose(100, { takenAt }), glucose(101, { takenAt }), weight(80, { takenAt })];
  });
  await member.log(...logged);

  const seen = [];
  let cursor;
  do {
    const { data } = await member.get('/v1/entries', { params: { limit: 2, cursor } });
    seen.push(...data.entries);
    cursor = data.next;
  } while (cursor);

  expect(seen).toMatchObject(logged.sort(newestFirst));
});

test('a type filter leaves the other types out', async () => {
  const member = await server.member();
  await member.log(glucose(100), walk(3000));

  expect(await member.entries({ type: 'activity' })).toMatchObject([{ type: 'activity' }]);
});

test('a period includes its start and not its end', async () => {
  const member = await server.member();
  const [from, to] = ['2027-03-09T00:00:00.000Z', '2027-03-10T00:00:00.000Z'];
  await member.log(glucose(100, { takenAt: from }), glucose(200, { takenAt: to }));

  expect(await member.entries({ from, to })).toMatchObject([{ takenAt: from }]);
});

test('a made-up cursor is refused', async () => {
  const member = await server.member();

  expect((await member.get('/v1/entries?cursor=nonsense')).status).toBe(400);
});
