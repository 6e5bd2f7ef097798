import { glucose, weight } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

test('an entry sent twice is saved once', async () => {
  const member = await server.member();
  const reading = glucose(110);
  await member.log(reading);

  expect(await member.log(reading)).toEqual({ saved: 0, duplicates: 1, rejected: [] });
});

test('one entry sent by several requests at once is saved by one of them', async () => {
  const member = await server.member();
  const reading = glucose(110);

  const results = await Promise.all([
    member.log(reading),
    member.log(reading),
    member.log(reading),
  ]);

  expect(results.map(({ saved }) => saved).sort()).toEqual([0, 0, 1]);
});

test('a known id with another value is an edit', async () => {
  const member = await server.member();
  const first = weight(82);
  await member.log(first);

  await member.log(weight(83, { id: first.id }));

  expect(await member.entries()).toMatchObject([{ value: { numbers: [83] } }]);
});

test('a refused entry does not cost the rest of its batch', async () => {
  const member = await server.member();
  const impossible = glucose(900);

  const result = await member.log(glucose(100), impossible, weight(82));

  expect(result).toMatchObject({ saved: 2, rejected: [{ id: impossible.id }] });
});

test.each([
  [`🍰 "quoted" '; drop table entries; <b>`, `🍰 "quoted" '; drop table entries; <b>`],
  ['before\0after', 'beforeafter'],
  ['half an emoji \uD83C', 'half an emoji \uFFFD'],
])('the note %j stays text', async (note, stored) => {
  const member = await server.member();

  await member.log(glucose(100, { note }));

  expect(await member.entries()).toMatchObject([{ note: stored }]);
});

test('a batch of more than 1,000 is refused with the limit', async () => {
  const member = await server.member();

  const reply = await member.log(...Array.from({ length: 1001 }, () => glucose(100)));

  expect(reply.message).toBe('Send at most 1,000 entries at a time.');
});

test("another member's entry is not found", async () => {
  const [owner, other] = [await server.member(), await server.member()];
  const reading = glucose(110);
  await owner.log(reading);

  expect((await other.delete(`/v1/entries/${reading.id}`)).status).toBe(404);
  expect(await owner.entries()).toHaveLength(1);
});

test("saving under another member's entry id leaves theirs untouched", async () => {
  const [owner, other] = [await server.member(), await server.member()];
  const reading = glucose(110);
  await owner.log(reading);

  await other.log(glucose(300, { id: reading.id }));

  expect(await owner.entries()).toMatchObject([{ value: { mgdl: 110 } }]);
});
