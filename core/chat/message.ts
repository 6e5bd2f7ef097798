import { z } from 'zod';
import { freeText } from '@/core/text';

export const MAX_MESSAGE_LENGTH = 4000;

export const conversationRefSchema = z.object({
  conversationId: z.guid('Name a conversation.').toLowerCase(),
});

export const newMessageSchema = conversationRefSchema
  .extend({
    /** Made by the phone, so that sending twice is harmless. */
    id: z.guid('Give the message an id.').toLowerCase(),
    text: freeText(MAX_MESSAGE_LENGTH).default(''),
    photoId: z.guid().toLowerCase().optional(),
  })
  .refine(({ text, photoId }) => text || photoId, 'Write a message, or add a photo.');
export type NewMessage = z.infer<typeof newMessageSchema>;

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  text: z.string(),
  imageUrl: z.string().nullable(),
  sentAt: z.string(),
  readAt: z.string().nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const conversationSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  coachId: z.string(),
  otherId: z.string(),
  otherName: z.string(),
  isOnline: z.boolean(),
  unread: z.number(),
  lastText: z.string().nullable(),
  lastSenderId: z.string().nullable(),
  lastSentAt: z.string().nullable(),
});
/** As one of its two people sees it. */
export type Conversation = z.infer<typeof conversationSchema>;

export interface Presence {
  userId: string;
  isOnline: boolean;
}
