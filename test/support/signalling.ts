/** What the app hands to a call, without the app's React Native imports. */
export function signallingOver(socket) {
  return {
    async ready() {},
    async ask(event, payload) {
      const { reply, refusal } = await socket.emitWithAck(event, payload);
      if (refusal) throw new Error(refusal.message);
      return reply;
    },
    listen(event, listener) {
      socket.on(event, listener);
      return () => socket.off(event, listener);
    },
  };
}
