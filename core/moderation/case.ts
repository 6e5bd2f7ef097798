import { z } from 'zod';
import { challengeKindSchema } from '@/core/challenges/challenge';
import { challengeDaySchema } from '@/core/challenges/progress';
import { logEntrySchema } from '@/core/moderation/decision';
import { reasonSchema, reportSchema } from '@/core/moderation/report';

/** A case gathers all that is reported and decided about one post, comment or leaderboard row. */
export const subjectSchema = z.enum(['post', 'comment', 'row']);
export type Subject = z.infer<typeof subjectSchema>;

const caseSchema = z.object({
  id: z.string(),
  subject: subjectSchema,
  /** The title of its circle or challenge. */
  place: z.string(),
  memberName: z.string(),
  /** The text as reported. */
  evidence: z.string().nullable(),
});

export const queueItemSchema = caseSchema.extend({
  waitingSince: z.string(),
  /** One for each open report. */
  reasons: z.array(reasonSchema),
  hasAppeal: z.boolean(),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

export const queueFilterSchema = z.enum(['all', 'circles', 'leaderboards']);
export type QueueFilter = z.infer<typeof queueFilterSchema>;

const caseReportSchema = reportSchema.extend({
  reporterName: z.string().nullable(),
  day: z.string().nullable(),
  seenName: z.string().nullable(),
  seenAmount: z.number().nullable(),
});
export type CaseReport = z.infer<typeof caseReportSchema>;

const threadLineSchema = z.object({
  id: z.string(),
  authorName: z.string().nullable(),
  /** Empty once deleted. */
  text: z.string(),
  createdAt: z.string(),
  isSubject: z.boolean(),
});

const reviewedRowSchema = z.object({
  kind: challengeKindSchema,
  total: z.number(),
  disqualified: z.boolean(),
  /** `origin` is the app that wrote the day's device steps. */
  days: z.array(challengeDaySchema.extend({ origin: z.string().nullable() })),
});
export type ReviewedRow = z.infer<typeof reviewedRowSchema>;

export const caseFileSchema = caseSchema.extend({
  post: z
    .object({ hidden: z.boolean(), isDeleted: z.boolean(), thread: z.array(threadLineSchema) })
    .nullable(),
  row: reviewedRowSchema.nullable(),
  reports: z.array(caseReportSchema),
  decisions: z.array(logEntrySchema),
  /** The member's other cases. */
  record: z.object({
    upheld: z.number(),
    dismissed: z.number(),
    sanctions: z.array(logEntrySchema),
    mutedUntil: z.string().nullable(),
  }),
});
export type CaseFile = z.infer<typeof caseFileSchema>;
