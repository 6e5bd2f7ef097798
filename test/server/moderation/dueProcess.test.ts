import { sql } from 'kysely';
import { DAY_MS } from '@/core/time';
import { clock } from '@/test/support/clock';
import { circleWithPost, ok } from '@/test/support/community';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

async function hiddenPost() {
  const scene = await circleWithPost(server);
  await scene.circle.hide(scene.post);
  const { id } = await scene.admin.latest('hide');
  const appeal = (person = scene.author) =>
    person.post(`/v1/decisions/${id}/appeal`, { text: 'It was a joke' });
  return { ...scene, hidingId: id, appeal };
}

test('the author is told what was hidden, why, and when the mute ends', async () => {
  const { author } = await hiddenPost();

  expect(await author.notices()).toMatchObject([
    {
      text: 'Buy my tea',
      place: 'Night owls',
      decision: { reason: 'Spam', mutedUntil: '2027-03-17T12:00:00.000Z' },
    },
  ]);
});

test('the author learns nothing of who reported or decided', async () => {
  const { circle, admin, author, reader, post } = await circleWithPost(server);
  await reader.rename('Watchful');
  await admin.uphold(await reader.report(post, 'self-harm', 'My neighbour'));
  await circle.hide(post);

  const told = JSON.stringify(await author.notices());

  expect(told).not.toMatch(new RegExp(`${reader.id}|Watchful|My neighbour|${admin.id}|Kit Admin`));
});

test.each([
  ['uphold', 'upheld'],
  ['dismiss', 'dismissed'],
])('when admins %s, the reporter learns the outcome and not the text', async (verdict, state) => {
  const { admin, reader, post } = await circleWithPost(server);

  await admin[verdict](await reader.report(post));

  expect(await reader.notices()).toMatchObject([{ report: { reason: 'spam', state }, text: null }]);
});

test('self-harm reports offer the author support at once, and once', async () => {
  const { circle, author, post } = await circleWithPost(server);

  await circle.reportsOn(post, 2, 'self-harm');

  expect(await author.notices()).toMatchObject([{ kind: 'support' }]);
});

test.each(['hide', 'uphold'])(
  'reversing the %s restores the post and lifts the mute',
  async (action) => {
    const { admin, author, reader } = await hiddenPost();

    await admin.reverse(action);

    expect([await reader.feed(), (await author.profile()).mutedUntil]).toEqual([
      ['Buy my tea'],
      null,
    ]);
  },
);

test('reversing one hiding leaves the mute from another', async () => {
  const { circle, admin, author, post } = await circleWithPost(server);
  const second = await author.write('Buy my coffee');
  await circle.hide(post);
  clock.advance(DAY_MS);
  await circle.hide(second);

  await admin.reverse('hide');

  expect((await author.profile()).mutedUntil).toBe('2027-03-17T12:00:00.000Z');
});

test('a restored post is not hidden again by one more upheld report', async () => {
  const { admin, reader, post } = await hiddenPost();
  await admin.reverse('hide');

  await admin.uphold(await reader.report(post));

  expect(await reader.feed()).toEqual(['Buy my tea']);
});

test('a reversed verdict returns its report to the queue', async () => {
  const { admin, reader, post } = await circleWithPost(server);
  await admin.dismiss(await reader.report(post));

  await admin.reverse('dismiss');

  expect(await admin.queue()).toMatchObject([{ reasons: ['spam'] }]);
});

test('an appeal puts the case back in the queue', async () => {
  const { admin, appeal } = await hiddenPost();

  await appeal();

  expect(await admin.queue()).toMatchObject([{ hasAppeal: true, evidence: 'Buy my tea' }]);
});

test('reversing a decision grants its appeal', async () => {
  const { admin, author, appeal } = await hiddenPost();
  await appeal();

  await admin.reverse('hide');

  expect(await author.notices()).toMatchObject([
    { decision: { isReversed: true, appeal: { state: 'granted' } } },
  ]);
  expect(await admin.queue()).toEqual([]);
});

test('a denied appeal cannot be made again', async () => {
  const { admin, hidingId, appeal } = await hiddenPost();
  await appeal();
  await ok(admin.post(`/v1/decisions/${hidingId}/deny-appeal`, { reason: 'It was an advert' }));

  expect((await appeal()).data.code).toBe('already_appealed');
});

test('nobody can appeal for someone else', async () => {
  const { reader, appeal } = await hiddenPost();

  expect((await appeal(reader)).status).toBe(404);
});

test('the log lists every decision with its admin, newest first, across pages', async () => {
  const { admin } = await hiddenPost();
  const page = (cursor) => ok(admin.get('/v1/decisions', { params: { limit: 3, cursor } }));

  const first = await page();
  const second = await page(first.next);

  expect([...first.decisions, ...second.decisions]).toMatchObject(
    ['hide', 'uphold', 'uphold', 'uphold'].map((action) => ({ action, adminName: 'Kit Admin' })),
  );
});

test.each([
  "update decisions set reason = ''",
  'update decisions set member_id = null',
  'delete from decisions',
  'truncate decisions cascade',
])('PostgreSQL refuses “%s”', async (statement) => {
  await hiddenPost();

  await expect(sql.raw(statement).execute(server.db)).rejects.toThrow(
    'The moderation log cannot be changed',
  );
});
