import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@/core/time';
import { clock } from '@/test/support/clock';
import { circleWithPost, ok, openCircle, several } from '@/test/support/community';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

const peer = async () => (await openCircle(server)).peer();

test('a post carries a community name, and neither the author’s id nor real name', async () => {
  const { circle, author, reader } = await circleWithPost(server);
  await author.rename('Tea Fan');

  const { posts } = await ok(reader.get(`${circle.path}/posts`));

  expect(posts).toMatchObject([{ authorName: 'Tea Fan', isMine: false }]);
  expect(JSON.stringify(posts)).not.toMatch(new RegExp(`${author.id}|Robin`));
});

test('someone who has left can read neither the feed, a post nor its comments', async () => {
  const { circle, reader, post } = await circleWithPost(server);
  await reader.post(`${circle.path}/leave`, {});

  const paths = [`${circle.path}/posts`, `/v1/posts/${post.id}`, `/v1/posts/${post.id}/comments`];
  const replies = await Promise.all(paths.map((path) => reader.get(path)));

  expect(replies.map(({ status }) => status)).toEqual([403, 403, 403]);
});

test('an admin reads without joining', async () => {
  const { circle, admin } = await circleWithPost(server);

  expect((await ok(admin.get(`${circle.path}/posts`))).posts).toHaveLength(1);
});

test('the first post needs the terms accepted', async () => {
  const { path } = await openCircle(server);
  const member = await server.member();
  await member.post(`${path}/join`, {});

  const reply = await member.post(`${path}/posts`, { text: 'Hello' });

  expect(reply.data.code).toBe('terms_required');
});

test('a new post while I page repeats and skips nothing', async () => {
  const circle = await openCircle(server);
  const member = await circle.peer();
  await several(4, (index) => member.write(`Post ${index}`));
  const page = (cursor) => ok(member.get(`${circle.path}/posts`, { params: { limit: 2, cursor } }));

  const first = await page();
  clock.advance(1);
  await member.write('Newest');
  const second = await page(first.next);

  expect([...first.posts, ...second.posts].map(({ text }) => text).sort()).toEqual([
    'Post 0',
    'Post 1',
    'Post 2',
    'Post 3',
  ]);
});

test('two tries with one id post once', async () => {
  const member = await peer();
  const id = randomUUID();

  await several(2, () => ok(member.tryPost('Hello', { id })));

  expect(await member.feed()).toEqual(['Hello']);
});

test('someone else’s post id cannot be reused', async () => {
  const { reader, post } = await circleWithPost(server);

  expect((await reader.tryPost(post.text, { id: post.id })).status).toBe(409);
});

test.each([
  ['a script tag', '<script>alert(1)</script>'],
  ['2,000 emoji', '👍🏽'.repeat(2000)],
  ['5,000 characters', 'a'.repeat(5000)],
])('%s comes back as it was written', async (_, text) => {
  const member = await peer();

  await member.write(text);

  expect(await member.feed()).toEqual([text]);
});

test('over 5,000 characters is refused with the limit', async () => {
  const member = await peer();

  expect((await member.tryPost('a'.repeat(5001))).data.message).toBe(
    'Use at most 5,000 characters.',
  );
});

test('the 121st post in an hour has to wait', async () => {
  const circle = await openCircle(server);
  const member = await circle.peer();
  const earlier = {
    circleId: circle.id,
    authorId: member.id,
    text: 'Hi',
    createdAt: clock.now().toISOString(),
  };
  await server.db.insertInto('posts').values(Array(120).fill(earlier)).execute();

  const atOnce = await member.tryPost('One more');
  clock.advance(HOUR_MS);
  const later = await member.tryPost('One more');

  expect([atOnce.status, later.status]).toEqual([429, 200]);
});

test('comments come oldest first, and stay out of the feed', async () => {
  const { reader, post } = await circleWithPost(server);

  const first = await reader.comment(post, 'First');
  clock.advance(1);
  await reader.comment(first, 'Second');

  expect([await reader.comments(post), await reader.feed()]).toEqual([
    ['First', 'Second'],
    ['Buy my tea'],
  ]);
});

test('I can delete my own post', async () => {
  const { author, reader, post } = await circleWithPost(server);

  await author.delete(`/v1/posts/${post.id}`);

  expect(await reader.feed()).toEqual([]);
});

test('I cannot delete someone else’s post', async () => {
  const { reader, post } = await circleWithPost(server);

  const reply = await reader.delete(`/v1/posts/${post.id}`);

  expect([reply.status, await reader.feed()]).toEqual([404, ['Buy my tea']]);
});

test('an archived circle can be read but not posted in', async () => {
  const { circle, admin, reader } = await circleWithPost(server);

  await ok(admin.put(circle.path, { title: circle.title, topic: circle.topic, archived: true }));

  expect([(await reader.tryPost('Hello')).data.code, await reader.feed()]).toEqual([
    'archived',
    ['Buy my tea'],
  ]);
});

describe('a block', () => {
  async function blocked() {
    const scene = await circleWithPost(server);
    const own = await scene.reader.write('Mine');
    await scene.author.comment(own, 'Tea?');
    await ok(scene.reader.post(`/v1/posts/${scene.post.id}/block`, {}));
    return { ...scene, own };
  }

  test('hides each one’s posts from the other', async () => {
    const { author, reader } = await blocked();

    expect([await reader.feed(), await author.feed()]).toEqual([['Mine'], ['Buy my tea']]);
  });

  test('hides comments, from their count too', async () => {
    const { reader, own } = await blocked();

    const { commentCount } = await ok(reader.get(`/v1/posts/${own.id}`));

    expect([await reader.comments(own), commentCount]).toEqual([[], 0]);
  });

  test('stops the blocked member from commenting', async () => {
    const { author, own } = await blocked();

    expect((await author.post(`/v1/posts/${own.id}/comments`, { text: 'Tea!' })).status).toBe(404);
  });

  test('can be lifted', async () => {
    const { reader } = await blocked();
    const { blocks } = await ok(reader.get('/v1/blocks'));

    await reader.delete(`/v1/blocks/${blocks[0].id}`);

    expect(await reader.feed()).toContain('Buy my tea');
  });
});
