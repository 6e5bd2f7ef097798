import { HOUR_MS } from '@/core/time';
import { clock } from '@/test/support/clock';
import { circleWithPost, ok, several } from '@/test/support/community';
import { glucose } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

async function hiddenPost() {
  const scene = await circleWithPost(server);
  await scene.circle.hide(scene.post);
  return scene;
}

test('three upheld reports take the post out of every feed', async () => {
  const { author, reader } = await hiddenPost();

  expect([await reader.feed(), await author.feed()]).toEqual([[], []]);
});

test('ten open reports hide nothing', async () => {
  const { circle, reader, post } = await circleWithPost(server);

  await circle.reportsOn(post, 10);

  expect(await reader.feed()).toEqual(['Buy my tea']);
});

test('two upheld and one dismissed hide nothing', async () => {
  const { circle, admin, reader, post } = await circleWithPost(server);
  const [first, second, third] = await circle.reportsOn(post, 3);

  await Promise.all([admin.uphold(first), admin.uphold(second), admin.dismiss(third)]);

  expect(await reader.feed()).toEqual(['Buy my tea']);
});

test('one member reporting three times makes one report', async () => {
  const { admin, reader, post } = await circleWithPost(server);

  await several(3, () => reader.report(post));

  expect(await admin.queue()).toMatchObject([{ reasons: ['spam'] }]);
});

test('upholding one report three times counts once', async () => {
  const { admin, reader, post } = await circleWithPost(server);
  const report = await reader.report(post);

  await several(3, () => admin.uphold(report));

  expect(await admin.decisions()).toMatchObject([{ action: 'uphold' }]);
});

test('nobody can report their own post', async () => {
  const { author, post } = await circleWithPost(server);

  expect((await author.post(`/v1/posts/${post.id}/reports`, { reason: 'spam' })).data.code).toBe(
    'own_report',
  );
});

test('two admins upholding the third and fourth at once make one hiding and one mute', async () => {
  const { circle, admin, author, post } = await circleWithPost(server);
  const other = await server.admin();
  const [first, second, third, fourth] = await circle.reportsOn(post, 4);
  await admin.uphold(first);
  await admin.uphold(second);

  await Promise.all([admin.uphold(third), ok(other.post(`/v1/reports/${fourth.id}/uphold`, {}))]);

  expect(await author.notices()).toMatchObject([
    { decision: { action: 'hide', mutedUntil: '2027-03-17T12:00:00.000Z' } },
  ]);
});

test('a hidden post asked for by id is served only to admins and its author', async () => {
  const { admin, author, reader, post } = await hiddenPost();

  const replies = await Promise.all(
    [admin, author, reader].map((person) => person.get(`/v1/posts/${post.id}`)),
  );

  expect(replies.map(({ data }) => data.text)).toEqual(['Buy my tea', 'Buy my tea', undefined]);
});

test('a hidden post cannot be reached through its comments', async () => {
  const { circle, reader, post } = await circleWithPost(server);
  const comment = await reader.comment(post, 'No thanks');
  await circle.hide(post);

  const replies = [
    await reader.get(`/v1/posts/${post.id}/comments`),
    await reader.get(`/v1/posts/${comment.id}`),
  ];

  expect(replies.map(({ status }) => status)).toEqual([404, 404]);
});

test('a hidden comment leaves its thread', async () => {
  const { circle, author, reader, post } = await circleWithPost(server);

  await circle.hide(await reader.comment(post, 'Buy mine'));

  expect(await author.comments(post)).toEqual([]);
});

test('an admin can remove a post at once, which mutes nobody', async () => {
  const { admin, author, reader, post } = await circleWithPost(server);

  await admin.sanction(await ok(admin.post(`/v1/posts/${post.id}/case`, {})), 'remove');

  expect([await reader.feed(), (await author.profile()).mutedUntil]).toEqual([[], null]);
});

test('after leaving and rejoining, a muted member’s post is refused with the end time', async () => {
  const { circle, author } = await hiddenPost();
  await author.post(`${circle.path}/leave`, {});
  await author.post(`${circle.path}/join`, {});

  const reply = await author.tryPost('Again');

  expect(reply.data).toEqual({
    code: 'muted',
    message: 'You cannot post or comment until Mar 17, 2027 at 12:00 PM.',
  });
});

test('a mute stops comments too', async () => {
  const { author, reader } = await hiddenPost();
  const { id } = await reader.write();

  expect((await author.post(`/v1/posts/${id}/comments`, { text: 'Tea?' })).data.code).toBe('muted');
});

test('a mute does not stop logging', async () => {
  const { author } = await hiddenPost();

  expect((await author.log(glucose(55))).saved).toBe(1);
});

test('posting works again after exactly 168 hours', async () => {
  const { author } = await hiddenPost();

  clock.advance(168 * HOUR_MS - 1);
  const before = await author.tryPost('Again');
  clock.advance(1);
  const after = await author.tryPost('Again');

  expect([before.status, after.status]).toEqual([403, 200]);
});
