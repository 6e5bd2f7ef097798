import { sql } from 'kysely';
import { leaveCommunity } from '@/server/community/leave';
import { clock } from '@/test/support/clock';
import {
  circleWithPost,
  communityMember,
  ok,
  openChallenge,
  several,
} from '@/test/support/community';
import { deviceSteps } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

test('of two people who ask for one name at once, one gets it', async () => {
  const [first, second] = await several(2, () => communityMember(server));

  const replies = await Promise.all([first.rename('Sunny Sam'), second.rename('sunny  sam')]);

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.each(['Evenkeel Team', 'The Moderator', 'Sh1t Head', '<b>Bo</b>', ' '])(
  'the name “%s” is refused',
  async (name) => {
    const member = await communityMember(server);

    expect((await member.rename(name)).status).toBe(400);
  },
);

test.each(['Zoë O’Neil', '小林', 'प्रिया'])('the name “%s” is accepted', async (name) => {
  const member = await communityMember(server);

  expect((await member.rename(name)).data).toMatchObject({ name, isAlias: false });
});

describe('a member who deletes their account', () => {
  /** Everything that they wrote, or that names them, has "Zebra" in it. */
  async function busyMember() {
    const { circle, admin, reader, post } = await circleWithPost(server);
    const challenge = await openChallenge(server);
    const member = await challenge.enter(await circle.peer({ name: 'Zebra Real' }));
    await member.rename('Zebra One');
    await member.log(deviceSteps('2027-03-10', 60_000, { origin: 'Zebra’s watch' }));
    await admin.sanction(await challenge.caseOf(member), 'reset-name', {
      reason: '“Zebra One” is rude',
    });
    await member.rename('Zebra Two');
    await member.comment(post, 'Zebra comment');
    await member.report(post, 'self-harm', 'Zebra note');
    await (
      await circle.peer()
    ).post(`/v1/posts/${(await member.write('Zebra post')).id}/block`, {});
    await circle.hide(await member.write('Zebra advert'));
    await ok(
      member.post(`/v1/decisions/${(await admin.latest('hide')).id}/appeal`, {
        text: 'Zebra appeal',
      }),
    );
    return { admin, reader: await challenge.enter(reader), post, member };
  }

  const leave = ({ id }) =>
    server.db.transaction().execute((trx) => leaveCommunity(trx, id, clock.now()));
  const purge = ({ id }) => server.db.deleteFrom('users').where('id', '=', id).execute();

  async function wholeDatabase() {
    const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
      server.db,
    );
    return JSON.stringify(
      await Promise.all(
        rows.map(({ tablename }) => sql.raw(`table ${tablename}`).execute(server.db)),
      ),
    );
  }

  test('is off boards and feeds at once', async () => {
    const { reader, post, member } = await busyMember();

    await leave(member);

    expect(await reader.feed()).toEqual(['Buy my tea']);
    expect(await reader.comments(post)).toEqual([]);
    expect((await reader.board()).top).toMatchObject([{ isMe: true }]);
  });

  test('leaves what they reported in the queue', async () => {
    const { admin, member } = await busyMember();

    await leave(member);
    await purge(member);

    expect(await admin.queue()).toMatchObject([{ reasons: ['self-harm'] }]);
  });

  test('leaves no text, name or id behind', async () => {
    const { member } = await busyMember();

    await leave(member);
    await purge(member);

    expect(await wholeDatabase()).not.toMatch(new RegExp(`Zebra|${member.id}`));
  });

  test('leaves the log’s entries in place', async () => {
    const { admin, member } = await busyMember();
    const before = await admin.decisions();

    await purge(member);

    expect(await admin.decisions()).toMatchObject(
      before.map(({ id, action }) => ({ id, action, memberName: null, reason: '' })),
    );
  });
});
