import { randomUUID } from 'node:crypto';
import { deliverNudges } from '@/server/aiCoach/nudges';
import { pairInChat } from '@/test/support/chat';
import { clock } from '@/test/support/clock';
import { ok, openChallenge, openCircle } from '@/test/support/community';
import { book, hoursAhead, openCoach } from '@/test/support/consults';
import { deviceSteps, glucose, meal } from '@/test/support/entries';
import { addMedication } from '@/test/support/medicines';
import { jpeg, upload } from '@/test/support/photos';
import { enrollmentIn, FREE_PROGRAM, join } from '@/test/support/programs';

/** It is in the owner's name and in all that they type, so a leak or a leftover is easy to find. */
export const SECRET = 'Quixotic';

async function fillLogs(server, owner) {
  const ids = {
    photo: randomUUID(),
    food: randomUUID(),
    savedMeal: randomUUID(),
    entry: randomUUID(),
    aiReply: randomUUID(),
  };
  const item = { name: SECRET, grams: 100, carbsG: 20, kcal: 150 };
  const { photoUrl } = await ok(upload(owner, await jpeg(), ids.photo));
  await owner.log(
    glucose(55, { note: SECRET }),
    meal(SECRET, 40, { id: ids.entry, photoUrl }),
    deviceSteps('2027-03-09', 9000),
  );
  await ok(
    owner.put(`/v1/foods/${ids.food}`, { ...item, portion: '1 bowl', isOwn: true, isPinned: true }),
  );
  await ok(owner.put(`/v1/meals/${ids.savedMeal}`, { name: SECRET, items: [item] }));
  await ok(owner.put('/v1/devices/link', { platform: 'appleHealth' }));
  await ok(owner.post('/v1/ai-coach/messages', { id: ids.aiReply, text: SECRET }));
  await deliverNudges(server.db, clock.now());
  return { ...ids, medication: (await addMedication(owner, { name: SECRET })).id };
}

async function fillCommunity(server, owner) {
  const [challenge, circle] = [await openChallenge(server), await openCircle(server)];
  await ok(owner.post('/v1/community/terms', {}));
  await challenge.enter(owner);
  await ok(owner.post(`${circle.path}/join`, {}));
  const write = () => ok(owner.post(`${circle.path}/posts`, { text: SECRET }));
  const post = await write();
  await circle.hide(await write());

  const rudePost = await (await circle.peer()).write();
  await ok(owner.post(`/v1/posts/${rudePost.id}/reports`, { reason: 'other', note: SECRET }));
  await ok(owner.post(`/v1/posts/${rudePost.id}/block`, {}));
  const [block] = (await ok(owner.get('/v1/blocks'))).blocks;
  const decision = await circle.admin.latest('hide');
  return {
    challenge: challenge.id,
    circle: circle.id,
    moderator: circle.admin.id,
    post: post.id,
    block: block.id,
    decision: decision.id,
  };
}

async function fillCalendar(server, owner) {
  const host = await openCoach(server);
  const session = await ok(
    host.post('/v1/live-sessions', { title: 'Chair yoga', start: hoursAhead(24) }),
  );
  const consult = await ok(book(owner, host, hoursAhead(3)));
  await ok(join(owner, FREE_PROGRAM));
  const enrollment = await enrollmentIn(owner, FREE_PROGRAM);
  clock.set(consult.start);
  return {
    session: session.id,
    consult: consult.id,
    room: consult.roomId,
    enrollment: enrollment.id,
    program: enrollment.programId,
  };
}

/** A member who has used every feature, and the id of each thing that is theirs. */
export async function fullAccount(server) {
  const {
    member: owner,
    coach,
    conversationId,
    connect,
  } = await pairInChat(server, {
    name: `Robin ${SECRET}`,
    aiConsent: true,
  });
  const socket = await connect(owner);
  const { reply: message } = await socket.say(SECRET);
  const ids = {
    owner: owner.id,
    coach: coach.id,
    conversation: conversationId,
    message: message.id,
    ...(await fillLogs(server, owner)),
    ...(await fillCommunity(server, owner)),
    ...(await fillCalendar(server, owner)),
  };
  return { owner, coach, socket, ids };
}
