import { z } from 'zod';
import { weightKgSchema } from '@/core/entries/values';
import { glucoseUnitSchema } from '@/core/glucose/units';
import { numberBetween } from '@/core/numbers';
import { requiredText } from '@/core/text';
import { clockTimeSchema, zoneSchema } from '@/core/time';

const roleSchema = z.enum(['member', 'coach', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const planSchema = z.enum(['free', 'premium']);
export type Plan = z.infer<typeof planSchema>;

const sexSchema = z.enum(['female', 'male', 'other'], 'Choose one.');
export type Sex = z.infer<typeof sexSchema>;
export const SEX_LABELS: Record<Sex, string> = { female: 'Female', male: 'Male', other: 'Other' };

export const conditionSchema = z.enum(['type1', 'type2', 'prediabetes', 'pcos', 'weight', 'none']);
export type Condition = z.infer<typeof conditionSchema>;
export const CONDITION_LABELS: Record<Condition, string> = {
  type1: 'Type 1 diabetes',
  type2: 'Type 2 diabetes',
  prediabetes: 'Prediabetes',
  pcos: 'PCOS',
  weight: 'Weight concerns',
  none: 'None of these',
};

export function describeConditions(conditions: Condition[]): string {
  return conditions
    .filter((condition) => condition !== 'none')
    .map((condition) => CONDITION_LABELS[condition])
    .join(', ');
}

export const goalSchema = z.enum(['bloodSugar', 'weightLoss', 'hormonalBalance', 'generalHealth']);
export type Goal = z.infer<typeof goalSchema>;
export const GOAL_LABELS: Record<Goal, string> = {
  bloodSugar: 'Blood sugar control',
  weightLoss: 'Weight loss',
  hormonalBalance: 'Hormonal balance',
  generalHealth: 'General health',
};

export const MAX_REMINDER_TIMES = 8;

/** All that people may change about themselves. Role and plan are not among it. */
export const profileSchema = z.object({
  name: requiredText(80, 'Enter your name.'),
  birthYear: z
    .int()
    .min(1900, 'Enter the year in full, as in 1975.')
    .refine((year) => year <= new Date().getFullYear(), 'That year is in the future.'),
  sex: sexSchema,
  heightCm: numberBetween(50, 260, 'Height must be between 50 and 260 cm.'),
  weightKg: weightKgSchema,
  conditions: z
    .array(conditionSchema)
    .min(1, 'Choose at least one.')
    .max(conditionSchema.options.length)
    .refine(
      (chosen) => chosen.length === 1 || !chosen.includes('none'),
      '“None of these” cannot go with a condition.',
    ),
  goals: z.array(goalSchema).min(1, 'Choose at least one.').max(goalSchema.options.length),
  glucoseUnit: glucoseUnitSchema,
  timezone: zoneSchema,
  reminderTimes: z
    .array(clockTimeSchema)
    .max(MAX_REMINDER_TIMES)
    .overwrite((times) => [...new Set(times)].sort()),
  locationOptIn: z.boolean(),
  sharesLogs: z.boolean(),
  aiConsent: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const userSchema = profileSchema.extend({
  id: z.string(),
  role: roleSchema,
  plan: planSchema,
  hasCoach: z.boolean(),
  // The rest are empty until onboarding.
  onboarded: z.boolean(),
  name: z.string(),
  birthYear: z.number().nullable(),
  sex: sexSchema.nullable(),
  heightCm: z.number().nullable(),
  weightKg: z.number().nullable(),
  conditions: z.array(conditionSchema),
  goals: z.array(goalSchema),
  timezone: z.string(),
});
export type User = z.infer<typeof userSchema>;

/** Whose logs a view shows: the member's own, or those of a member whom a coach has opened. */
export const personSchema = userSchema.pick({
  id: true,
  name: true,
  timezone: true,
  glucoseUnit: true,
  heightCm: true,
  conditions: true,
});
export type Person = z.infer<typeof personSchema>;
