import { circleWithPost, openCircle } from '@/test/support/community';
import { expectToSee, field, fill, isShown, tap, waitUntilGone } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

async function openFeedAs(who) {
  const scene = await circleWithPost(server);
  await phone.openAs(scene[who], `/circles/${scene.circle.id}`);
  return scene;
}

test('a newcomer joins, accepts the terms and posts', async () => {
  const circle = await openCircle(server);
  await phone.openAs(await server.member(), `/circles/${circle.id}`);

  await tap('Join circle');
  await tap('Write a post');
  await tap('I agree');
  await fill('Your post', '<script>hello</script>');
  await tap('Post');

  await expectToSee('<script>hello</script>');
});

test('a post whose reply is lost is posted once by the retry', async () => {
  const { reader } = await openFeedAs('reader');
  await tap('Write a post');
  await fill('Your post', 'Is anyone awake?');

  phone.link.loseNextReplyTo('POST /v1/circles');
  await tap('Post');
  await expectToSee(/cannot be reached/);
  await tap('Post');

  await expectToSee('Posted');
  expect((await reader.feed()).sort()).toEqual(['Buy my tea', 'Is anyone awake?']);
});

test('a mute that begins while I write refuses the post, says until when, and keeps the text', async () => {
  const { circle, post } = await openFeedAs('author');
  await tap('Write a post');
  await fill('Your post', 'More tea');
  await circle.hide(post);

  await tap('Post');

  await expectToSee('You cannot post or comment until Mar 17, 2027 at 12:00 PM.');
  expect((await field('Your post')).props.value).toBe('More tea');
});

test('leaving a circle closes its feed', async () => {
  await openFeedAs('reader');

  await tap('Leave circle');
  await tap('Leave');

  await expectToSee('Join circle');
  expect(isShown('Buy my tea')).toBe(false);
});

test('a comment shows under its post', async () => {
  await openFeedAs('reader');

  await tap(/Buy my tea/);
  await tap('Write a comment');
  await fill('Your comment', 'No thanks');
  await tap('Post');

  await expectToSee('No thanks');
});

test('deleting my post from its thread returns to a feed without it', async () => {
  await openFeedAs('author');
  await tap(/Buy my tea/);
  await expectToSee('No comments yet');

  await tap('Delete my post');
  await tap('Delete');

  await expectToSee('No posts yet');
});

test('a blocked member’s posts go, and come back when they are unblocked', async () => {
  await openFeedAs('reader');
  await tap(/Options for the post/);
  await tap(/Block this member/);
  await expectToSee('No posts yet');

  await phone.visit('/community/settings');
  await tap(/^Unblock/);
  await expectToSee('Nobody is blocked');
  await tap('Back');

  await expectToSee('Buy my tea');
});

test('reporting self-harm shows the reporter where to find support', async () => {
  await openFeedAs('reader');

  await tap(/Options for the post/);
  await tap(/Report this post/);
  await tap('Self-harm');
  await tap('Send report');

  await expectToSee('Call or text 988');
});

test('the author of a post reported for self-harm is led from Today to support', async () => {
  const { author, reader, post } = await circleWithPost(server);
  await reader.report(post, 'self-harm');
  await phone.openAs(author);

  await tap(/1 new update/);

  await expectToSee('Call or text 988');
  await tap('Back');
  await waitUntilGone('1 new update');
});

test('an author can appeal once', async () => {
  const { circle, author, post } = await circleWithPost(server);
  await circle.hide(post);
  await phone.openAs(author, '/community/updates');

  await tap('Appeal');
  await fill('Why should the decision change?', 'It was a joke');
  await tap('Send appeal');

  await expectToSee('Your appeal is waiting for a moderator.');
  expect(isShown('Appeal')).toBe(false);
});

test('an author reaches their hidden post from Updates', async () => {
  const { circle, author, post } = await circleWithPost(server);
  await circle.hide(post);
  await phone.openAs(author, '/community/updates');

  await tap('Open the post');

  await expectToSee(/Only its author and moderators/);
});

test('granting an appeal restores the post', async () => {
  const { circle, admin, author, reader, post } = await circleWithPost(server);
  await circle.hide(post);
  await author.post(`/v1/decisions/${(await admin.latest('hide')).id}/appeal`, { text: 'A joke' });
  await phone.openAs(admin, '/admin/cases');

  await tap(/Buy my tea/);
  await tap('Grant');
  await tap('Reverse decision');

  await expectToSee('Decision reversed');
  expect(await reader.feed()).toEqual(['Buy my tea']);
});

test('an admin creates a circle', async () => {
  await phone.openAs(await server.admin(), '/admin/circles');

  await tap('New circle');
  await fill('Title', 'Early birds');
  await fill('Topic', 'Dawn highs');
  await tap('Save');

  await expectToSee('Early birds');
});
