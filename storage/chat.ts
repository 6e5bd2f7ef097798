import { z } from 'zod';
import { conversationSchema, type Conversation } from '@/core/chat/message';
import type { ShelfSpec } from '@/storage/accountStorage';

export const CONVERSATIONS: ShelfSpec<Conversation> = {
  name: 'conversations',
  holds: 'copies',
  schema: conversationSchema,
};

const unsentMessageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  text: z.string(),
  photoId: z.string().optional(),
  /** Its place in the queue. A phone's clock can go back. */
  turn: z.number(),
  /** Why the server turned it down. */
  refusal: z.string().optional(),
});
export type UnsentMessage = z.infer<typeof unsentMessageSchema>;

export const MESSAGE_OUTBOX: ShelfSpec<UnsentMessage> = {
  name: 'messages',
  holds: 'unsent',
  schema: unsentMessageSchema,
};
