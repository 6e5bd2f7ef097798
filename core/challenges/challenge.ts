import { z } from 'zod';
import { placeSchema } from '@/core/challenges/place';
import { phaseSchema } from '@/core/challenges/schedule';
import { numberBetween } from '@/core/numbers';
import { freeText, requiredText } from '@/core/text';
import { daysBetween, daySchema } from '@/core/time';

export const MAX_DAY_STEPS = 100_000;
export const REVIEW_ABOVE_STEPS = 50_000;
const MAX_DAYS = 366;

export const challengeKindSchema = z.enum(['steps', 'habit'], 'The kind is steps or habit.');
export type ChallengeKind = z.infer<typeof challengeKindSchema>;

const rulesSchema = z.object({
  title: requiredText(80, 'Give the challenge a title.'),
  description: freeText(500).default(''),
  kind: challengeKindSchema,
  start: daySchema,
  /** The last day that counts. */
  end: daySchema,
  /** Steps or check-ins, over the whole challenge. */
  target: numberBetween(1, 100_000_000, 'The target must be between 1 and 100,000,000.').int(
    'The target must be a whole number.',
  ),
  deviceOnly: z.boolean().default(true),
  place: placeSchema.nullable().default(null),
});

export const challengeRulesSchema = rulesSchema
  .refine(({ start, end }) => end >= start, {
    path: ['end'],
    error: 'The last day cannot be before the first.',
  })
  .refine(({ start, end }) => daysBetween(start, end) < MAX_DAYS, {
    path: ['end'],
    error: `A challenge lasts at most ${MAX_DAYS} days.`,
  })
  .overwrite((rules) => ({ ...rules, deviceOnly: rules.kind === 'steps' && rules.deviceOnly }));
export type ChallengeRules = z.infer<typeof challengeRulesSchema>;

/** A challenge as one person sees it. `phase` and `today` are in the zone they joined in. */
export const challengeSchema = rulesSchema.extend({
  id: z.string(),
  phase: phaseSchema,
  today: z.string(),
  participants: z.number(),
  /** Null unless they take part. The rank is null while they are disqualified. */
  me: z.object({ total: z.number(), rank: z.number().nullable() }).nullable(),
});
export type Challenge = z.infer<typeof challengeSchema>;
