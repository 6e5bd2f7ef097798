import { acceptTerms } from '@/server/community/profiles';
import { clock } from '@/test/support/clock';
import { deviceSteps } from '@/test/support/entries';

/** The body of a reply that a test needs to have succeeded. */
export async function ok(request) {
  const { status, data } = await request;
  if (status !== 200) throw new Error(`${status}: ${JSON.stringify(data)}`);
  return data;
}

export const several = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** The test clock starts on day 5 of these 7. */
export const RULES = {
  title: 'Spring steps',
  kind: 'steps',
  start: '2027-03-06',
  end: '2027-03-12',
  target: 20_000,
};

export async function moderator(server) {
  const admin = await server.admin();
  const queue = async (params = {}) => (await ok(admin.get('/v1/cases', { params }))).cases;
  const decisions = async () => (await ok(admin.get('/v1/decisions'))).decisions;
  const latest = async (action) => (await decisions()).find((entry) => entry.action === action);
  return {
    ...admin,
    queue,
    decisions,
    latest,
    caseFile: ({ id }) => ok(admin.get(`/v1/cases/${id}`)),
    uphold: ({ id }) => ok(admin.post(`/v1/reports/${id}/uphold`, {})),
    dismiss: ({ id }) => ok(admin.post(`/v1/reports/${id}/dismiss`, {})),
    sanction: ({ id }, action, fields = {}) =>
      ok(
        admin.post(`/v1/cases/${id}/sanctions`, { action, reason: 'Against the rules', ...fields }),
      ),
    reverse: async (action) =>
      ok(admin.post(`/v1/decisions/${(await latest(action)).id}/reverse`, {})),
  };
}

export async function communityMember(server, fields = {}) {
  const member = await server.member(fields);
  await acceptTerms(server.db, member.id, clock.now());
  return {
    ...member,
    profile: () => ok(member.get('/v1/community/me')),
    rename: (name) => member.put('/v1/community/name', { name }),
    notices: async () => (await ok(member.get('/v1/community/notices'))).notices,
  };
}

/** A challenge, its admin, and a way to add members who know their way around it. */
export async function openChallenge(server, rules = {}) {
  const admin = await moderator(server);
  const challenge = await ok(admin.post('/v1/challenges', { ...RULES, ...rules }));
  const path = `/v1/challenges/${challenge.id}`;

  async function enter(member) {
    const board = () => ok(member.get(`${path}/leaderboard`));
    const join = () => member.post(`${path}/join`, {});
    await ok(join());
    return {
      ...member,
      join,
      board,
      leave: () => member.post(`${path}/leave`, {}),
      total: async () => (await board()).me?.total,
      row: async () => (await board()).around.find(({ isMe }) => isMe),
      checkIn: (done = true) => member.put(`${path}/check-in`, { done }),
      progress: () => ok(member.get(`${path}/progress`)),
      awards: async () => (await ok(member.get('/v1/badges'))).badges.map(({ award }) => award),
    };
  }

  const entrant = async (fields = {}) => enter(await communityMember(server, fields));

  async function walker(steps) {
    const member = await entrant();
    await member.log(deviceSteps(challenge.start, steps));
    return member;
  }

  return {
    ...challenge,
    path,
    admin,
    enter,
    entrant,
    walker,
    walkers: (totals) => Promise.all(totals.map(walker)),
    edit: (changes) => admin.put(path, { ...challenge, ...changes }),
    caseOf: async (member) =>
      ok(admin.post(`/v1/leaderboard-rows/${(await member.row()).id}/case`, {})),
  };
}

/** A circle, its admin, and a way to add members who have accepted the terms. */
export async function openCircle(server) {
  const admin = await moderator(server);
  const circle = await ok(
    admin.post('/v1/circles', { title: 'Night owls', topic: 'Lows at night' }),
  );
  const path = `/v1/circles/${circle.id}`;

  async function peer(fields = {}) {
    const member = await communityMember(server, fields);
    await ok(member.post(`${path}/join`, {}));
    const tryPost = (text, extra = {}) => member.post(`${path}/posts`, { text, ...extra });
    return {
      ...member,
      tryPost,
      write: (text = 'Hello') => ok(tryPost(text)),
      comment: ({ id }, text) => ok(member.post(`/v1/posts/${id}/comments`, { text })),
      feed: async () => (await ok(member.get(`${path}/posts`))).posts.map(({ text }) => text),
      comments: async ({ id }) =>
        (await ok(member.get(`/v1/posts/${id}/comments`))).posts.map(({ text }) => text),
      report: ({ id }, reason = 'spam', note) =>
        ok(member.post(`/v1/posts/${id}/reports`, { reason, note })),
    };
  }

  const reportsOn = (post, count, reason) =>
    several(count, async () => (await peer()).report(post, reason));

  async function hide(post) {
    for (const report of await reportsOn(post, 3)) await admin.uphold(report);
  }

  return { ...circle, path, admin, peer, reportsOn, hide };
}

/** A circle with one post in it, "Buy my tea", and someone to read it. */
export async function circleWithPost(server) {
  const circle = await openCircle(server);
  const [author, reader] = await several(2, () => circle.peer());
  return { circle, admin: circle.admin, author, reader, post: await author.write('Buy my tea') };
}
