import { z } from 'zod';
import { requiredText } from '@/core/text';

export const FREE_MESSAGES_A_DAY = 20;
export const MAX_QUESTION_LENGTH = 1000;

export const questionSchema = z.object({
  /** Made by the phone, so that sending twice is harmless. */
  id: z.guid().toLowerCase(),
  text: requiredText(MAX_QUESTION_LENGTH, 'Write a message.'),
});
export type Question = z.infer<typeof questionSchema>;

export const exchangeSchema = z.object({
  id: z.string(),
  text: z.string(),
  reply: z.string(),
  /** The reply is our own wording, and not the AI's. */
  isFixed: z.boolean(),
  sentAt: z.string(),
  isReported: z.boolean(),
});
/** A member's message with its reply. */
export type Exchange = z.infer<typeof exchangeSchema>;

export const allowanceSchema = z.object({ left: z.number(), renewsAt: z.string() });
export type Allowance = z.infer<typeof allowanceSchema>;

export const reportedReplySchema = z.object({
  id: z.string(),
  text: z.string(),
  reportedAt: z.string(),
});
export type ReportedReply = z.infer<typeof reportedReplySchema>;
