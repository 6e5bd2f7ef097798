import { z } from 'zod';
import { conditionSchema, goalSchema, type User } from '@/core/accounts/user';
import { numberBetween } from '@/core/numbers';
import { freeText, requiredText } from '@/core/text';

export const DAYS_A_WEEK = 7;
const MAX_WEEKS = 52;

const taskTypeSchema = z.enum(['learn', 'meal', 'activity', 'glucose', 'vital', 'sleep']);
export type TaskType = z.infer<typeof taskTypeSchema>;
export const TASK_TYPE_LABELS: Record<TaskType, string> = {
  learn: 'Reflect',
  meal: 'Food',
  activity: 'Movement',
  glucose: 'Glucose',
  vital: 'Measure',
  sleep: 'Sleep',
};

export const taskSchema = z.object({
  /** Stays the same through edits, so that a member's ticks do too. */
  id: z.string().regex(/^[\w-]{1,40}$/),
  day: numberBetween(1, MAX_WEEKS * DAYS_A_WEEK, 'The day must be between 1 and 364.').int(),
  text: requiredText(200, 'Say what to do.'),
  type: taskTypeSchema,
});
export type Task = z.infer<typeof taskSchema>;

export const programFieldsSchema = z.object({
  title: requiredText(80, 'Give the program a title.'),
  summary: requiredText(300, 'Say in a sentence what it is for.'),
  evidence: freeText(500),
  conditions: z.array(conditionSchema).max(conditionSchema.options.length),
  goals: z.array(goalSchema).max(goalSchema.options.length),
  weeks: numberBetween(1, MAX_WEEKS, `A program lasts 1 to ${MAX_WEEKS} weeks.`).int(),
  premium: z.boolean(),
  tasks: z
    .array(taskSchema)
    .min(1, 'Add at least one task.')
    .max(800, 'A program holds at most 800 tasks.'),
});

export const programDraftSchema = programFieldsSchema
  .refine(({ tasks, weeks }) => tasks.every(({ day }) => day <= weeks * DAYS_A_WEEK), {
    path: ['weeks'],
    error: 'Some tasks fall after the last week. Add weeks, or move those tasks.',
  })
  .refine(({ tasks }) => new Set(tasks.map(({ id }) => id)).size === tasks.length, {
    path: ['tasks'],
    error: 'Two tasks have the same id.',
  });
export type ProgramDraft = z.infer<typeof programDraftSchema>;

export const programSchema = programFieldsSchema.extend({ id: z.string() });
export type Program = z.infer<typeof programSchema>;

export const listedProgramSchema = programSchema.omit({ tasks: true }).extend({
  isMatch: z.boolean(),
  /** The name of the coach who suggests it. */
  invitedBy: z.string().nullable(),
});
export type ListedProgram = z.infer<typeof listedProgramSchema>;

type Audience = Pick<User, 'conditions' | 'goals'>;

export function isMatch(program: Audience, member: Audience): boolean {
  return (
    program.conditions.some((condition) => member.conditions.includes(condition)) ||
    program.goals.some((goal) => member.goals.includes(goal))
  );
}
