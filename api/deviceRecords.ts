import { isAxiosError, type AxiosInstance } from 'axios';
import { freshReadingOf } from '@/core/devices/freshReading';
import { afterPage, notStarted, type KindProgress } from '@/core/devices/progress';
import {
  healthKindSchema,
  KindRefused,
  type HealthKind,
  type RecordPage,
} from '@/core/devices/records';
import { inBatches, type BatchResult } from '@/core/entries/batch';
import type { DraftOf } from '@/core/entries/entry';
import type { HealthSource } from '@/services/health/healthSource';
import type { Shelf } from '@/storage/shelf';

/** A full page is about 250 KB, which a poor connection cannot send in the usual time. */
const PATIENTLY = { timeout: 60_000 };

export interface RecordRoute {
  source: HealthSource;
  http: AxiosInstance;
  progress: Shelf<KindProgress>;
  newId: () => string;
}

async function sendDeletions(http: AxiosInstance, recordIds: string[]): Promise<void> {
  for (const deviceRecordIds of inBatches(recordIds)) {
    await http.post('/v1/devices/deletions', { deviceRecordIds }, PATIENTLY);
  }
}

async function sendPage({ http, newId }: RecordRoute, page: RecordPage): Promise<BatchResult[]> {
  await sendDeletions(http, page.deletedIds);

  const lastVersions = new Map(page.records.map((record) => [record.deviceRecordId, record]));
  const results: BatchResult[] = [];
  for (const records of inBatches([...lastVersions.values()])) {
    const entries = records.map((record) => ({ ...record, id: newId(), source: 'device' }));
    const { data: result } = await http.post<BatchResult>('/v1/entries', { entries }, PATIENTLY);
    results.push(result);

    // A record that was changed into an unusable one must not live on with its old value.
    const rejectedIds = new Set(result.rejected.map(({ id }) => id));
    const unusable = entries.filter(({ id }) => rejectedIds.has(id));
    await sendDeletions(
      http,
      unusable.map((entry) => entry.deviceRecordId),
    );
  }
  return results;
}

/** The cursor moves only once the server has the page, so an interruption loses nothing. */
async function sendKind(
  route: RecordRoute,
  kind: HealthKind,
  isStopped: () => boolean,
): Promise<void> {
  let reached = { ...(route.progress.get(kind) ?? notStarted(kind)), saved: 0 };
  while (!isStopped()) {
    const page = await route.source.read(reached.cursor, kind);
    reached = afterPage(reached, page, await sendPage(route, page));
    await route.progress.put(reached);
    if (!page.hasMore) return;
  }
}

/** A kind that fails is marked so and the rest go on, unless the server cannot be reached at all. */
export async function sendNewRecords(route: RecordRoute, isStopped: () => boolean): Promise<void> {
  for (const kind of healthKindSchema.options) {
    try {
      await sendKind(route, kind, isStopped);
    } catch (error) {
      if (isAxiosError(error) && !error.response) throw error;
      const state = error instanceof KindRefused ? 'refused' : 'failed';
      await route.progress.put({
        ...(route.progress.get(kind) ?? notStarted(kind)),
        state,
        saved: 0,
      });
    }
  }
}

/** Reads ahead of the cursor without sending, so that an alert never waits for the network. */
export async function findFreshReading(
  { source, progress }: RecordRoute,
  now: Date,
): Promise<DraftOf<'glucose'> | undefined> {
  let page = await source.read(progress.get('glucose')?.cursor ?? null, 'glucose');
  let fresh = freshReadingOf(page.records, now);
  while (page.hasMore) {
    page = await source.read(page.next, 'glucose');
    fresh = freshReadingOf(page.records.concat(fresh ?? []), now);
  }
  return fresh;
}
