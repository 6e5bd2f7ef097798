import { openSocket } from '@/test/support/sockets';

/** Joins the room of a consult or session on a new socket. Gives the admission, or the refusal. */
export async function enter(server, person, { roomId }) {
  const socket = await openSocket(server, person);
  const { reply, refusal } = await socket.emitWithAck('call:join', { roomId });
  return {
    ...reply,
    refusal,
    socket,
    heard: (name) => socket.heard.filter(([event]) => event === name).map(([, payload]) => payload),
    stay: () => socket.emitWithAck('call:stay', { seatId: reply.seatId }),
    signal: (to, content) =>
      socket.emitWithAck('call:signal', { from: reply.seatId, to: to.seatId, content }),
  };
}
