import {
  KindRefused,
  type Access,
  type DeviceRecord,
  type HealthKind,
} from '@/core/devices/records';
import { MINUTE_MS, shiftInstant } from '@/core/time';
import type { HealthSource } from '@/services/health/healthSource';

export interface FakeHealthSource extends HealthSource {
  access: Access;
  refusedKinds: HealthKind[];
  pageSize: number;
  /** Adds records, or changes those whose id is known. */
  write: (kind: HealthKind, ...records: DeviceRecord[]) => void;
  erase: (kind: HealthKind, deviceRecordId: string) => void;
}

/** An empty platform. As on the real ones, a cursor is a place in a log of changes. */
export function emptyHealthSource(): FakeHealthSource {
  const standing = new Map<string, DeviceRecord>();
  const log: { kind: HealthKind; id: string }[] = [];

  const source: FakeHealthSource = {
    platform: 'appleHealth',
    access: 'granted',
    refusedKinds: [],
    pageSize: 1000,
    write(kind, ...records) {
      for (const record of records) {
        standing.set(record.deviceRecordId, record);
        log.push({ kind, id: record.deviceRecordId });
      }
    },
    erase(kind, id) {
      standing.delete(id);
      log.push({ kind, id });
    },
    connect: async () => source.access,
    async read(since, kind) {
      if (source.refusedKinds.includes(kind)) throw new KindRefused();
      const unread = log.filter((change) => change.kind === kind).slice(Number(since));
      const ids = unread.slice(0, source.pageSize).map((change) => change.id);
      return {
        records: ids.flatMap((id) => standing.get(id) ?? []),
        deletedIds: ids.filter((id) => !standing.has(id)),
        next: String(Number(since) + ids.length),
        hasMore: unread.length > ids.length,
      };
    },
    disconnect: async () => {},
    openSettings: async () => {},
  };
  return source;
}

/** A platform that holds three glucose readings from the last quarter of an hour. */
export function fakeHealthSource(now: Date): FakeHealthSource {
  const source = emptyHealthSource();
  for (const [index, mgdl] of [104, 112, 118].entries()) {
    source.write('glucose', {
      type: 'glucose',
      deviceRecordId: `fake:${index}`,
      origin: 'Demo sensor',
      takenAt: shiftInstant(now, (index - 3) * 5 * MINUTE_MS),
      value: { mgdl, context: 'random' },
    });
  }
  return source;
}
