import { z } from 'zod';
import {
  FIRST_SYNC_DAYS,
  healthKindSchema,
  type Access,
  type HealthKind,
  type RecordPage,
} from '@/core/devices/records';
import type { BatchResult } from '@/core/entries/batch';
import { sum } from '@/core/numbers';
import { DAY_MS, msBetween } from '@/core/time';

/** How far one kind has been synced from this phone, and what it brought. */
export const kindProgressSchema = z.object({
  id: healthKindSchema,
  cursor: z.string().nullable(),
  state: z.enum(['behind', 'upToDate', 'refused', 'failed']),
  /** Entries added or changed by the latest sync. */
  saved: z.number(),
  newestAt: z.string().optional(),
  /** Records that the server has refused since the first sync, and why it refused the last. */
  unusable: z.number(),
  whyUnusable: z.string().optional(),
});
export type KindProgress = z.infer<typeof kindProgressSchema>;

export function notStarted(kind: HealthKind): KindProgress {
  return { id: kind, cursor: null, state: 'behind', saved: 0, unusable: 0 };
}

export function afterPage(
  before: KindProgress,
  page: RecordPage,
  results: BatchResult[],
): KindProgress {
  const rejected = results.flatMap((result) => result.rejected);
  const times = page.records.map((record) => record.takenAt);
  return {
    id: before.id,
    cursor: page.next,
    state: page.hasMore ? 'behind' : 'upToDate',
    saved: before.saved + sum(results.map((result) => result.saved)),
    newestAt: times
      .concat(before.newestAt ?? [])
      .sort()
      .at(-1),
    unusable: before.unusable + rejected.length,
    whyUnusable: rejected.at(-1)?.reason ?? before.whyUnusable,
  };
}

/** A sensor writes far more records than all else together. */
const GLUCOSE_WEIGHT = 14;

/** From 0 to 1. Platforms give no totals, so a kind under way is judged by the date it has reached. */
export function shareDone(kinds: KindProgress[], now: Date): number {
  const weightOf = ({ id }: KindProgress): number => (id === 'glucose' ? GLUCOSE_WEIGHT : 1);
  function shareOf({ state, newestAt }: KindProgress): number {
    if (state !== 'behind') return 1;
    const left = newestAt ? msBetween(newestAt, now) / (FIRST_SYNC_DAYS * DAY_MS) : 1;
    return 1 - Math.min(Math.max(left, 0), 1);
  }
  return sum(kinds.map((kind) => weightOf(kind) * shareOf(kind))) / sum(kinds.map(weightOf));
}

export type AccessProblem = Exclude<Access, 'granted'> | 'partial' | 'nothingFound';

export function accessProblemOf(kinds: KindProgress[]): AccessProblem | undefined {
  if (kinds.every((kind) => kind.state === 'refused')) return 'refused';
  if (kinds.some((kind) => kind.state === 'refused')) return 'partial';
  // Apple Health shows a refusal only by giving nothing.
  if (kinds.every((kind) => kind.state === 'upToDate' && !kind.newestAt)) return 'nothingFound';
  return undefined;
}
