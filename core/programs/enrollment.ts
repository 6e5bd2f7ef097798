import { z } from 'zod';
import { taskSchema } from '@/core/programs/program';
import { daysBetween, eachDay, localDay, shiftDay, shiftInstant, type Period } from '@/core/time';

const enrollmentStateSchema = z.enum(['active', 'paused', 'completed', 'left']);
export type EnrollmentState = z.infer<typeof enrollmentStateSchema>;

export const enrollmentSchema = z.object({
  id: z.string(),
  programId: z.string(),
  title: z.string(),
  startDate: z.string(),
  state: enrollmentStateSchema,
  /** Paused because Premium ended. It carries on by itself when Premium is back. */
  waitsForPremium: z.boolean(),
  day: z.number(),
  dayCount: z.number(),
  todaysTasks: z.array(taskSchema),
  completedTaskIds: z.array(z.string()),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

export function isOngoing({ state }: { state: EnrollmentState }): boolean {
  return state === 'active' || state === 'paused';
}

/** The member was on `markDay` of the program on `markDate`, when its state last changed. */
export interface Bookmark {
  state: EnrollmentState;
  markDate: string;
  markDay: number;
  needsPremium: boolean;
}

export interface Calendar {
  today: string;
  zone: string;
  premium: Period[];
}

/** A program moves on at each local midnight at which it is active, and has Premium if it needs it. */
export function programDay(
  { state, markDate, markDay, needsPremium }: Bookmark,
  { today, zone, premium }: Calendar,
): number {
  if (state !== 'active' || today <= markDate) return markDay;
  if (!needsPremium) return markDay + daysBetween(markDate, today);

  const covered = premium.map(({ from, to }) => ({
    after: localDay(from, zone),
    through: localDay(shiftInstant(to, -1), zone),
  }));
  const advancing = eachDay(shiftDay(markDate, 1), today).filter((date) =>
    covered.some(({ after, through }) => after < date && date <= through),
  );
  return markDay + advancing.length;
}
