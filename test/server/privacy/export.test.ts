import Papa from 'papaparse';
import sharp from 'sharp';
import { MINUTE_MS, shiftInstant } from '@/core/time';
import { NOW } from '@/test/support/clock';
import { glucose, vital } from '@/test/support/entries';
import { fullAccount } from '@/test/support/fullAccount';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const jsonOf = async (member) => (await member.get('/v1/me/export.json')).data;
const csvOf = async (member) =>
  Papa.parse((await member.get('/v1/me/export.csv')).data, { header: true, skipEmptyLines: true })
    .data;

test.each([1000, 1001])('%d entries are each exported once, in both formats', async (count) => {
  const member = await server.member();
  const entries = Array.from({ length: count }, (_, index) =>
    glucose(100, { note: `n${index}`, takenAt: shiftInstant(NOW, -(index % 7) * MINUTE_MS) }),
  );
  await member.log(...entries.slice(0, 1000));
  await member.log(...entries.slice(1000));

  const notesOf = (rows) => rows.map(({ note }) => note).sort();
  expect(notesOf((await jsonOf(member)).entries)).toEqual(notesOf(entries));
  expect(notesOf(await csvOf(member))).toEqual(notesOf(entries));
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nand a second line'])(
  'the note %j stays text in a spreadsheet',
  async (note) => {
    const member = await server.member();
    await member.log(glucose(100, { note }));

    expect(await csvOf(member)).toMatchObject([{ note: `'${note}` }]);
  },
);

test("a CSV row has the member's local time, and a column for each figure", async () => {
  const member = await server.member({ timezone: 'Pacific/Auckland' });
  await member.log(vital('bp', [128, 82]));

  expect(await csvOf(member)).toMatchObject([
    { local_time: '2027-03-11 01:00', systolic: '128', diastolic: '82' },
  ]);
});

test('a photo in the JSON opens', async () => {
  const { photos } = await jsonOf((await fullAccount(server)).owner);

  expect(await sharp(Buffer.from(photos[0].jpeg, 'base64')).metadata()).toMatchObject({
    format: 'jpeg',
    width: 64,
  });
});

test('the JSON names no other member and no moderator', async () => {
  const { owner } = await fullAccount(server);
  const others = await server.db
    .selectFrom('users')
    .select('id')
    .where('role', '<>', 'coach')
    .where('id', '<>', owner.id)
    .execute();

  const exported = JSON.stringify(await jsonOf(owner));

  expect(others.filter(({ id }) => exported.includes(id))).toEqual([]);
});
