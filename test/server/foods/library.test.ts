import { randomUUID } from 'node:crypto';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const item = { name: 'Overnight oats', grams: 260, carbsG: 38.5, kcal: 310 };

describe.each([
  ['foods', { ...item, portion: '1 jar', isOwn: true, isPinned: false }],
  ['meals', { name: 'Breakfast', items: [item] }],
])('%s', (list, body) => {
  const id = randomUUID();
  const path = `/v1/${list}/${id}`;
  const keptBy = async (member) => (await member.get(`/v1/${list}`)).data[list];

  test('saving under a known id replaces it', async () => {
    const member = await server.member();
    await member.put(path, body);

    await member.put(path, { ...body, name: 'Renamed' });

    expect(await keptBy(member)).toEqual([{ ...body, id, name: 'Renamed' }]);
  });

  test("removing one leaves another member's of the same id", async () => {
    const [member, other] = [await server.member(), await server.member()];
    await member.put(path, body);
    await other.put(path, body);

    await member.delete(path);

    expect([await keptBy(member), await keptBy(other)]).toMatchObject([[], [body]]);
  });

  test('one without a name is refused', async () => {
    const member = await server.member();

    expect((await member.put(path, { ...body, name: ' ' })).data.message).toMatch(/^Name the/);
  });
});
