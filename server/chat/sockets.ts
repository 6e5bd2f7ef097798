import { conversationRefSchema, newMessageSchema } from '@/core/chat/message';
import { requireWritable, sideIn } from '@/server/chat/conversations';
import { markRead, storeMessage } from '@/server/chat/messages';
import { arrive, depart } from '@/server/chat/presence';
import { idSchema } from '@/server/http/api';
import { socketEvent, type SocketFeature } from '@/server/realtime/events';
import { userRoom } from '@/server/realtime/rooms';

const receiptSchema = conversationRefSchema.extend({ upTo: idSchema });

/** Events go to both people's own rooms, so that unread counts move on any screen. */
export const chatSockets: SocketFeature = {
  onConnect: arrive,
  onDisconnect: depart,
  events: {
    'conversation:join': socketEvent(
      conversationRefSchema,
      async ({ db, now, user }, { conversationId }) =>
        requireWritable(db, await sideIn(db, conversationId, user.id), now()),
    ),

    'message:send': socketEvent(newMessageSchema, async ({ db, io, now, user }, sent) => {
      const side = await sideIn(db, sent.conversationId, user.id);
      const { message, isNew } = await storeMessage(db, side, sent, now());
      if (isNew) io.to([user.id, side.otherId].map(userRoom)).emit('message:new', message);
      return message;
    }),

    'message:read': socketEvent(receiptSchema, async ({ db, io, now, user }, receipt) => {
      const side = await sideIn(db, receipt.conversationId, user.id);
      const read = { ...receipt, readerId: user.id, readAt: now().toISOString() };
      if (await markRead(db, side, read.upTo, read.readAt)) {
        io.to([user.id, side.otherId].map(userRoom)).emit('message:read', read);
      }
    }),
  },
};
