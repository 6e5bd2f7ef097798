import { z } from 'zod';
import { subjectSchema } from '@/core/moderation/case';
import { decisionSchema } from '@/core/moderation/decision';
import { reportSchema } from '@/core/moderation/report';

/** What moderation tells a member: a decision about them, their report's outcome, or where to find support. */
export const noticeSchema = z.object({
  id: z.string(),
  kind: z.enum(['decision', 'outcome', 'support']),
  sentAt: z.string(),
  isRead: z.boolean(),
  subject: subjectSchema,
  place: z.string(),
  /** The member's own text, when a decision is about it. */
  text: z.string().nullable(),
  /** Where they can still read and delete it. */
  postId: z.string().nullable(),
  decision: decisionSchema.nullable(),
  report: reportSchema.pick({ reason: true, state: true }).nullable(),
});
export type ModerationNotice = z.infer<typeof noticeSchema>;
