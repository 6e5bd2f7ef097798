import { z } from 'zod';
import { entrySchema, newestFirst, type Entry } from '@/core/entries/entry';
import { withUnsentChanges, type Change, type ShownEntry } from '@/core/entries/outbox';
import { nightsOf, type Night } from '@/core/entries/sleep';

/** A local day's sensor readings as one row. It takes the id and time of the newest. */
const sensorDaySchema = z.object({
  type: z.literal('sensorDay'),
  id: z.string(),
  takenAt: z.string(),
  count: z.number(),
  lowest: z.number(),
  highest: z.number(),
  meanMgdl: z.number(),
  inRangePercent: z.number(),
});
export type SensorDay = z.infer<typeof sensorDaySchema>;

export const historyItemSchema = z.discriminatedUnion('type', [sensorDaySchema, entrySchema]);
export type HistoryItem = Entry | SensorDay;

export interface FoldedNight extends Night {
  type: 'night';
  id: string;
  takenAt: string;
  parts: ShownEntry[];
}

export type HistoryRow = ShownEntry | SensorDay | FoldedNight;

function isSleepFragment(entry: Entry): boolean {
  return entry.type === 'sleep' && entry.source === 'device';
}

/** A watch writes a night as dozens of fragments. */
function foldNights(fragments: ShownEntry[]): HistoryRow[] {
  return nightsOf(fragments).flatMap((night): HistoryRow[] => {
    const parts = fragments.filter(
      ({ type, value }) => type === 'sleep' && value.start >= night.start && value.end <= night.end,
    );
    if (parts.length === 1) return parts;
    return [{ ...night, type: 'night', id: night.end, takenAt: night.end, parts }];
  });
}

/** For a list that failed to load or refresh: the phone's own copies fill in for it. */
export function withCopies(items: HistoryItem[], copies: Entry[]): HistoryItem[] {
  const byId = new Map(items.map((item) => [item.id, item]));
  for (const copy of copies) {
    if (byId.get(copy.id)?.type !== 'sensorDay') byId.set(copy.id, copy);
  }
  return [...byId.values()];
}

/** What History lists, newest first: the server's items, with the outbox applied. */
export function historyRows(items: HistoryItem[], unsent: Change[]): HistoryRow[] {
  const entries = withUnsentChanges(
    items.filter((item) => item.type !== 'sensorDay'),
    unsent,
  );
  return [
    ...items.filter((item) => item.type === 'sensorDay'),
    ...entries.filter((entry) => !isSleepFragment(entry)),
    ...foldNights(entries.filter(isSleepFragment)),
  ].sort(newestFirst);
}
