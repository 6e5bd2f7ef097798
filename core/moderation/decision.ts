import { z } from 'zod';
import { freeText, requiredText } from '@/core/text';
import { daySchema, HOUR_MS } from '@/core/time';

export const UPHELD_REPORTS_TO_HIDE = 3;
export const MUTE_MS = 168 * HOUR_MS;

export const VERDICTS = ['uphold', 'dismiss'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** The decisions that a member is told of and may appeal. `hide` follows three upheld reports. */
export const SANCTIONS = ['hide', 'remove', 'strike', 'reset-name', 'disqualify'] as const;

const actionSchema = z.enum([...VERDICTS, ...SANCTIONS, 'reverse', 'deny-appeal']);
export type DecisionAction = z.infer<typeof actionSchema>;

export function isSanction(action: DecisionAction): boolean {
  return SANCTIONS.some((sanction) => sanction === action);
}

export const givenReasonSchema = requiredText(500, 'Give a reason. The member will see it.');
export const optionalReasonSchema = freeText(500);

export const newSanctionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['remove', 'reset-name', 'disqualify']), reason: givenReasonSchema }),
  z.object({ action: z.literal('strike'), reason: givenReasonSchema, day: daySchema }),
]);
export type NewSanction = z.infer<typeof newSanctionSchema>;

export const appealTextSchema = requiredText(1000, 'Say why the decision should change.');

const appealSchema = z.object({
  text: z.string(),
  state: z.enum(['open', 'granted', 'denied']),
  answer: z.string(),
});
export type Appeal = z.infer<typeof appealSchema>;

/** A decision as the member whom it concerns sees it. */
export const decisionSchema = z.object({
  id: z.string(),
  action: actionSchema,
  reason: z.string(),
  decidedAt: z.string(),
  day: z.string().nullable(),
  mutedUntil: z.string().nullable(),
  formerName: z.string().nullable(),
  isReversed: z.boolean(),
  appeal: appealSchema.nullable(),
});
export type Decision = z.infer<typeof decisionSchema>;

export function isReversible({ action, isReversed }: Decision): boolean {
  return !isReversed && action !== 'reverse' && action !== 'deny-appeal';
}

/** A decision as admins see it. Names, and the case, are null once their account is deleted. */
export const logEntrySchema = decisionSchema.extend({
  caseId: z.string().nullable(),
  place: z.string().nullable(),
  adminName: z.string().nullable(),
  memberName: z.string().nullable(),
  reportId: z.string().nullable(),
  reversedAction: actionSchema.nullable(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;
