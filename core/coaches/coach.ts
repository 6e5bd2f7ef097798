import { z } from 'zod';
import { requiredText } from '@/core/text';
import { plural } from '@/core/wording';

export const specialtySchema = z.enum(['doctor', 'nutrition', 'fitness'], 'Choose a specialty.');
export type Specialty = z.infer<typeof specialtySchema>;
export const SPECIALTY_LABELS: Record<Specialty, string> = {
  doctor: 'Doctor',
  nutrition: 'Nutritionist',
  fitness: 'Trainer',
};

export const applicationSchema = z.object({
  specialty: specialtySchema,
  bio: requiredText(600, 'Say what your qualifications are.'),
});
export type Application = z.infer<typeof applicationSchema>;

export const approvalSchema = z.enum(['waiting', 'approved', 'declined']);
export type Approval = z.infer<typeof approvalSchema>;

export const coachSchema = z.object({
  id: z.string(),
  name: z.string(),
  // These are null for an admin, who may coach without applying.
  specialty: specialtySchema.nullable(),
  bio: z.string().nullable(),
});
export type Coach = z.infer<typeof coachSchema>;

export function titleOf({ specialty }: Coach): string {
  return specialty ? SPECIALTY_LABELS[specialty] : 'Coach';
}

export const myCoachSchema = coachSchema.extend({
  /** The member has not yet been told of this coach. */
  isNew: z.boolean(),
});
export type MyCoach = z.infer<typeof myCoachSchema>;

export const rosterCoachSchema = coachSchema.extend({
  approval: approvalSchema.nullable(),
  canCoach: z.boolean(),
  memberCount: z.number(),
});
export type RosterCoach = z.infer<typeof rosterCoachSchema>;

export function describeCaseload(coach: RosterCoach): string {
  return `${titleOf(coach)} · ${plural(coach.memberCount, 'member')}`;
}
