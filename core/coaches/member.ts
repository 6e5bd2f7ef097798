import { z } from 'zod';
import { personSchema, userSchema } from '@/core/accounts/user';
import { glucoseValueSchema } from '@/core/entries/values';

export const coachedMemberSchema = z.object({
  id: z.string(),
  name: z.string(),
  lastGlucose: glucoseValueSchema.nullable(),
  lastGlucoseAt: z.string().nullable(),
  openFlags: z.number(),
  /** The reading behind the most urgent open flag. */
  worstMgdl: z.number().nullable(),
});
export type CoachedMember = z.infer<typeof coachedMemberSchema>;

const flagSchema = z.object({
  id: z.string(),
  mgdl: z.number(),
  firstAt: z.string(),
  lastAt: z.string(),
});
export type Flag = z.infer<typeof flagSchema>;

export const MAX_LISTED_FLAGS = 100;

export const memberDetailSchema = personSchema.extend({
  ...userSchema.pick({ birthYear: true, goals: true, plan: true }).shape,
  /** Open ones, most urgent first. */
  flags: z.array(flagSchema),
});
export type MemberDetail = z.infer<typeof memberDetailSchema>;
