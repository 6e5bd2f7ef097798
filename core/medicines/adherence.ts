import { z } from 'zod';
import { statusOf, type Dose } from '@/core/medicines/doses';

const dayAdherenceSchema = z.object({
  day: z.string(),
  taken: z.number(),
  skipped: z.number(),
  missed: z.number(),
});
type DayAdherence = z.infer<typeof dayAdherenceSchema>;

export const adherenceSchema = z.object({ days: z.array(dayAdherenceSchema) });
export type Adherence = z.infer<typeof adherenceSchema>;

/** A dose counts once it is marked or missed. A day with no such dose is left out. */
export function adherenceOf(doses: Dose[], now: Date): Adherence {
  const days = new Map<string, DayAdherence>();
  for (const dose of doses) {
    const status = statusOf(dose, now);
    if (status === 'upcoming' || status === 'due') continue;
    const counts = days.get(dose.day) ?? { day: dose.day, taken: 0, skipped: 0, missed: 0 };
    counts[status]++;
    days.set(dose.day, counts);
  }
  return { days: [...days.values()] };
}
