import { z } from 'zod';
import { glucoseValueSchema } from '@/core/entries/values';

export const specialtySchema = z.enum(['nutrition', 'doctor', 'fitness'], 'Choose a specialty.');
export type Specialty = z.infer<typeof specialtySchema>;
export const SPECIALTY_LABELS: Record<Specialty, string> = {
  nutrition: 'Nutritionist',
  doctor: 'Doctor',
  fitness: 'Trainer',
};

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
