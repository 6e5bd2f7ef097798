import { randomUUID } from 'node:crypto';
import { glucose, meal } from '@/test/support/entries';
import { jpeg, upload } from '@/test/support/photos';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
let member;

beforeEach(async () => {
  member = await server.member();
});

test('a DELETE may name JSON and have no body', async () => {
  const entry = glucose(100);
  await member.log(entry);

  await fetch(`${server.url}/v1/entries/${entry.id}`, {
    method: 'DELETE',
    headers: { authorization: `Bearer ${member.token}`, 'content-type': 'application/json' },
  });

  expect(await member.entries()).toEqual([]);
});

test('a route that takes JSON refuses a file', async () => {
  const reply = await member.patch('/v1/me', 'a,b', { headers: { 'content-type': 'text/csv' } });

  expect(reply.status).toBe(415);
});

test('a photo uploaded under an id in capitals can go on an entry', async () => {
  const { data } = await upload(member, await jpeg(), randomUUID().toUpperCase());

  expect(await member.log(meal('Soup', 20, data))).toMatchObject({ saved: 1 });
});

test('a page marker may have an offset that PostgreSQL would refuse', async () => {
  const params = { cursor: `2027-01-01T00:00:00+23:59_${randomUUID()}` };

  expect((await member.get('/v1/entries', { params })).status).toBe(200);
});

test('an address that cannot be decoded is refused like anything else', async () => {
  expect((await member.get('/v1/entries/%zz')).data.code).toBe('unreadable');
});

test('a phrase cannot reach back to before 1900', async () => {
  const reply = await member.post('/v1/drafts/text', {
    text: 'bg 112 yesterday 9pm',
    capturedAt: '1900-01-01T00:00:00Z',
  });

  expect(reply.data.message).toBe('That year is out of range.');
});

test('an entry whose offset puts it in 1899 is rejected', async () => {
  const { rejected } = await member.log(glucose(100, { takenAt: '1900-01-01T00:00:00+05:00' }));

  expect(rejected).toMatchObject([{ reason: 'That year is out of range.' }]);
});
