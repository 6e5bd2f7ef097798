import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';
import { clock } from '@/test/support/clock';

/** A chat server without a database, which acknowledges and echoes whatever it is sent. */
export async function startEchoChat() {
  const http = createServer();
  const io = new Server(http, { transports: ['websocket'] });
  io.on('connection', (socket) => {
    socket.on('conversation:join', (_conversation, acknowledge) => acknowledge({ reply: null }));
    socket.on('message:send', ({ id, conversationId, text }, acknowledge) => {
      const sentAt = clock.now().toISOString();
      const message = {
        id,
        conversationId,
        senderId: 'echo',
        text,
        imageUrl: null,
        sentAt,
        readAt: null,
      };
      socket.emit('message:new', message);
      acknowledge({ reply: message });
    });
    socket.on('message:read', (receipt, acknowledge) => {
      socket.emit('message:read', {
        ...receipt,
        readerId: 'echo',
        readAt: clock.now().toISOString(),
      });
      acknowledge({ reply: null });
    });
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${http.address().port}`, close: () => io.close() };
}
