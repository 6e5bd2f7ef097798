import { z } from 'zod';
import { conversationSchema, messageSchema } from '@/core/chat/message';
import { listConversations, sideIn } from '@/server/chat/conversations';
import { listMessages } from '@/server/chat/messages';
import { idParamsSchema, type Api } from '@/server/http/api';
import { nextSchema, pageQuerySchema } from '@/server/http/paging';
import type { ServerServices } from '@/server/services';

export function chatRoutes(api: Api, { db, now }: ServerServices): void {
  api.get('/v1/conversations', {
    schema: {
      summary: 'My conversations, with unread counts and presence',
      response: { 200: z.object({ conversations: z.array(conversationSchema) }) },
    },
    handler: async ({ user }) => ({ conversations: await listConversations(db, user.id, now()) }),
  });

  api.get('/v1/conversations/:id/messages', {
    schema: {
      summary: "A conversation's history, newest first",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: {
        200: z.object({ messages: z.array(messageSchema), next: nextSchema }),
      },
    },
    handler: async ({ user, params, query }) => {
      const { rows, next } = await listMessages(db, await sideIn(db, params.id, user.id), query);
      return { messages: rows, next };
    },
  });
}
