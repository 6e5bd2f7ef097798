import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@/core/time';
import { clock } from '@/test/support/clock';
import { circleWithPost, ok } from '@/test/support/community';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

test('self-harm and dangerous advice come first, then the oldest, across pages', async () => {
  const { admin, author, reader } = await circleWithPost(server);
  for (const reason of ['spam', 'dangerous-advice', 'other', 'self-harm']) {
    await reader.report(await author.write(reason), reason);
    clock.advance(MINUTE_MS);
  }
  const page = (cursor) => ok(admin.get('/v1/cases', { params: { limit: 2, cursor } }));

  const first = await page();
  const second = await page(first.next);

  expect([...first.cases, ...second.cases].map(({ evidence }) => evidence)).toEqual([
    'dangerous-advice',
    'self-harm',
    'spam',
    'other',
  ]);
});

test('a reported comment comes with the thread around it', async () => {
  const { admin, author, reader, post } = await circleWithPost(server);
  const comments = [];
  for (const text of ['Before', 'Reported', 'After']) {
    clock.advance(MINUTE_MS);
    comments.push(await reader.comment(post, text));
  }
  await author.report(comments[1]);

  const file = await admin.caseFile((await admin.queue())[0]);

  expect(file.post.thread).toMatchObject([
    { text: 'Buy my tea' },
    { text: 'Before' },
    { text: 'Reported', isSubject: true },
    { text: 'After' },
  ]);
});

test('a case shows the author’s past record', async () => {
  const { circle, admin, author, reader, post } = await circleWithPost(server);
  await reader.report(await author.write('Buy my coffee'));
  await circle.hide(post);

  const { record } = await admin.caseFile((await admin.queue())[0]);

  expect(record).toMatchObject({ upheld: 3, dismissed: 0, sanctions: [{ action: 'hide' }] });
});

test('upholding all of three reports hides the post and clears the queue', async () => {
  const { circle, admin, reader, post } = await circleWithPost(server);
  await circle.reportsOn(post, 3);
  const [item] = await admin.queue();

  await admin.post(`/v1/cases/${item.id}/uphold`, {});

  expect([await reader.feed(), await admin.queue()]).toEqual([[], []]);
});

test('a report that arrives while the admin reads is not dismissed unseen', async () => {
  const { circle, admin, reader, post } = await circleWithPost(server);
  const seen = await reader.report(post);
  const [item] = await admin.queue();
  await circle.reportsOn(post, 1, 'self-harm');

  await admin.post(`/v1/cases/${item.id}/dismiss`, { reportIds: [seen.id] });

  expect(await admin.queue()).toMatchObject([{ reasons: ['self-harm'] }]);
});

test('the queue keeps a deleted post’s text until it is decided', async () => {
  const { admin, author, reader, post } = await circleWithPost(server);
  const report = await reader.report(post);
  await author.delete(`/v1/posts/${post.id}`);

  const [item] = await admin.queue();
  await admin.dismiss(report);

  expect([item.evidence, (await admin.caseFile(item)).evidence]).toEqual(['Buy my tea', null]);
});

test('deleting a reported post does not escape the mute', async () => {
  const { circle, admin, author, post } = await circleWithPost(server);
  const reports = await circle.reportsOn(post, 3);
  await author.delete(`/v1/posts/${post.id}`);

  await Promise.all(reports.map(admin.uphold));

  expect((await author.tryPost('Again')).data.code).toBe('muted');
});

test('a filtered word sends the post to the queue, and hides nothing', async () => {
  const { admin, author, reader } = await circleWithPost(server);

  await author.write('What a sh1t day');

  expect(await admin.queue()).toMatchObject([{ reasons: ['word-filter'] }]);
  expect(await reader.feed()).toContain('What a sh1t day');
});

test('the word filter’s report is not one of the three', async () => {
  const { circle, admin, author, reader } = await circleWithPost(server);
  await circle.reportsOn(await author.write('What a sh1t day'), 2);

  await admin.post(`/v1/cases/${(await admin.queue())[0].id}/uphold`, {});

  expect(await reader.feed()).toContain('What a sh1t day');
});

const ADMIN_ROUTES = [
  'POST /v1/challenges',
  'PUT /v1/challenges/:id',
  'DELETE /v1/challenges/:id',
  'POST /v1/circles',
  'PUT /v1/circles/:id',
  'GET /v1/cases',
  'GET /v1/cases/count',
  'GET /v1/cases/:id',
  'POST /v1/cases/:id/uphold',
  'POST /v1/cases/:id/dismiss',
  'POST /v1/cases/:id/sanctions',
  'POST /v1/posts/:id/case',
  'POST /v1/leaderboard-rows/:id/case',
  'POST /v1/reports/:id/uphold',
  'POST /v1/reports/:id/dismiss',
  'GET /v1/decisions',
  'POST /v1/decisions/:id/reverse',
  'POST /v1/decisions/:id/deny-appeal',
];

test.each(['member', 'coach'])('a %s gets 403 from every admin route', async (role) => {
  const person = await server[role]();

  for (const route of ADMIN_ROUTES) {
    const [method, url] = route.replace(':id', randomUUID()).split(' ');
    expect([route, (await person.request({ method, url })).status]).toEqual([route, 403]);
  }
});
