import { sql } from 'kysely';
import { glucose } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';

let logged = '';
const logger = { level: 'trace', stream: { write: (line) => (logged += line) } };
const server = setUpServer({ options: { requestsPerMinute: 20, logger } });

async function memberPastTheLimit() {
  const member = await server.member();
  for (let request = 0; request < 20; request++) await member.get('/v1/operator');
  return member;
}

test('past the rate limit, a member is told when to try again', async () => {
  const reply = await (await memberPastTheLimit()).get('/v1/me');

  expect(reply).toMatchObject({
    status: 429,
    data: { message: expect.stringMatching('Try again in') },
  });
});

test("one member's rate does not count against another at the same address", async () => {
  await memberPastTheLimit();

  expect((await (await server.member()).get('/v1/me')).status).toBe(200);
});

test('a body past the limit is refused, naming the limit', async () => {
  const reply = await (await server.member()).patch('/v1/me', { name: 'x'.repeat(270_000) });

  expect(reply.data.message).toBe('That is too large. The limit is 256 KB.');
});

test.each([
  ['broken JSON', '{"entries": [', 400],
  ['deep nesting', `{"entries": [${'['.repeat(50_000)}${']'.repeat(50_000)}]}`, 200],
])('%s is answered without a server error', async (_name, body, status) => {
  const reply = await (
    await server.member()
  ).post('/v1/entries', Buffer.from(body), { headers: { 'content-type': 'application/json' } });

  expect(reply.status).toBe(status);
});

test('a database error is logged without the token or the row that caused it', async () => {
  const member = await server.member();
  await sql`alter table entries add constraint broken check (note is null)`.execute(server.db);

  await member.log(glucose(287, { note: 'felt dizzy' }));

  expect(logged).toContain('request failed');
  expect(logged).not.toMatch(new RegExp(`mgdl|felt dizzy|${member.token}`));
});
