import { z } from 'zod';
import { freeText } from '@/core/text';

const postReasonSchema = z.enum(['spam', 'harassment', 'dangerous-advice', 'self-harm', 'other']);
const rowReasonSchema = z.enum(['total', 'name']);
/** Raised by the server, not by a member. */
const automaticReasonSchema = z.enum(['word-filter', 'big-day']);

export const POST_REASONS = postReasonSchema.options;
export const ROW_REASONS = rowReasonSchema.options;

export const reasonSchema = z.enum(
  [...POST_REASONS, ...ROW_REASONS, ...automaticReasonSchema.options],
  'Choose a reason.',
);
export type Reason = z.infer<typeof reasonSchema>;

export const REASON_LABELS: Record<Reason, string> = {
  spam: 'Spam',
  harassment: 'Harassment',
  'dangerous-advice': 'Dangerous health advice',
  'self-harm': 'Self-harm',
  other: 'Other',
  total: 'Unlikely total',
  name: 'Offensive name',
  'word-filter': 'Word filter',
  'big-day': 'Day over 50,000 steps',
};

export function isUrgent(reason: Reason): boolean {
  return reason === 'self-harm' || reason === 'dangerous-advice';
}

export function isAutomatic(reason: Reason): boolean {
  return automaticReasonSchema.safeParse(reason).success;
}

export const newReportSchema = z.object({ reason: reasonSchema, note: freeText(500).default('') });
export type NewReport = z.infer<typeof newReportSchema>;

export const postReportSchema = newReportSchema.extend({ reason: postReasonSchema });
export const rowReportSchema = newReportSchema.extend({ reason: rowReasonSchema });

export const reportSchema = z.object({
  id: z.string(),
  reason: reasonSchema,
  note: z.string(),
  state: z.enum(['open', 'upheld', 'dismissed']),
  createdAt: z.string(),
});
export type Report = z.infer<typeof reportSchema>;

/** A report as its own reporter gets it back. */
export const filedReportSchema = reportSchema.extend({
  postId: z.string().nullable(),
  reporterId: z.string().nullable(),
});
export type FiledReport = z.infer<typeof filedReportSchema>;
