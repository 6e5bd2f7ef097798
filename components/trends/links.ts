import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { daySchema } from '@/core/time';

const linkSchema = z.object({
  /** Absent for one's own trends. */
  memberId: z.string().optional().catch(undefined),
  /** The day to show, or the last of the period. Absent for today. */
  day: daySchema.optional().catch(undefined),
});
type TrendLink = z.infer<typeof linkSchema>;

export function openTrend(page: 'day' | 'meals' | 'report', params: TrendLink): void {
  router.push({ pathname: `/trends/${page}`, params });
}

export function useTrendLink(): TrendLink {
  return linkSchema.parse(useLocalSearchParams());
}
