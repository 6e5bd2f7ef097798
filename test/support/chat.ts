import { randomUUID } from 'node:crypto';
import { subscribe } from '@/test/support/billing';
import { openSocket } from '@/test/support/sockets';

export const conversationsOf = async (person) =>
  (await person.get('/v1/conversations')).data.conversations;

export async function pairInChat(server, { isPremium = true, ...fields } = {}) {
  const { member, coach } = await server.memberWithCoach(fields);
  if (isPremium) await subscribe(member);
  const [{ id: conversationId }] = await conversationsOf(member);
  const history = async (params) =>
    (await coach.get(`/v1/conversations/${conversationId}/messages`, { params })).data;
  /** Oldest first. */
  const texts = async () => (await history()).messages.map(({ text }) => text).reverse();

  async function connect(person, instance = server) {
    const socket = await openSocket(instance, person);
    socket.ask = (event, fields) => socket.emitWithAck(event, { conversationId, ...fields });
    socket.say = (text, fields) =>
      socket.ask('message:send', { id: randomUUID(), text, ...fields });
    // Events are answered in turn, so this one comes back once the server has seen it arrive.
    await socket.ask('message:read', { upTo: randomUUID() });
    socket.heard.length = 0;
    return socket;
  }

  const endPremium = () => server.db.deleteFrom('purchases').execute();

  return { member, coach, conversationId, history, texts, connect, endPremium };
}
